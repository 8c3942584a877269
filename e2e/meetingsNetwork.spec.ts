import { expect, test } from './support/fixtures';
import {
  createNetworkShaper,
  expectAudio,
  expectAudioWithoutVideo,
  expectVideo,
  installNoiseCamera,
  readInboundStats,
} from './support/media';
import {
  AUDIO_ONLY,
  expectConnected,
  getButton,
  getTile,
  joinFromList,
  openGuestPhone,
  openMemberPhone,
  scheduleMeeting,
  startMeeting,
  submitPreJoin,
} from './support/meetings';
import { queryServerDatabase } from './support/stack';

const ADAPTATION_TIMEOUT_MS = 90_000;

test('a receiver decodes 1080p from a capable phone', async ({ openPhone }) => {
  const { page: host, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await host.evaluate(() => localStorage.setItem('dev.maxQualityStep', '1080p'));
  const meeting = await scheduleMeeting(user);
  await joinFromList(host, meeting.title);

  const guest = await openGuestPhone(openPhone, meeting, 'Guest A', { deviceScaleFactor: 2 });
  await submitPreJoin(guest, AUDIO_ONLY);

  await expect
    .poll(async () => (await readInboundStats(guest)).frameHeight, {
      timeout: ADAPTATION_TIMEOUT_MS,
    })
    .toBe(1080);
});

test('on a 250 kbps uplink audio continues without video, which returns afterwards', async ({
  openPhone,
}) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  const shapeNetwork = await createNetworkShaper(guest);
  await submitPreJoin(guest);
  await expectVideo(host);

  await shapeNetwork({ uplinkKbps: 250 });
  await expect(guest.getByText(/Video is paused/)).toBeVisible({ timeout: ADAPTATION_TIMEOUT_MS });
  await expectAudioWithoutVideo(host);

  await shapeNetwork();
  await expectVideo(host, ADAPTATION_TIMEOUT_MS);
});

test('on a 250 kbps downlink audio continues without video, which returns afterwards', async ({
  openPhone,
}) => {
  const { page: host, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await installNoiseCamera(host);
  const meeting = await scheduleMeeting(user);
  await joinFromList(host, meeting.title);
  const guest = await openGuestPhone(openPhone, meeting);
  const shapeNetwork = await createNetworkShaper(guest);
  await submitPreJoin(guest, AUDIO_ONLY);
  await expectVideo(guest);

  await shapeNetwork({ downlinkKbps: 250 });
  await expect(guest.getByText(/Video is paused/)).toBeVisible({ timeout: ADAPTATION_TIMEOUT_MS });
  await expectAudioWithoutVideo(guest);

  await shapeNetwork();
  await expectVideo(guest, ADAPTATION_TIMEOUT_MS);
});

test('a muted guest is still muted after losing the network for 20 s', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  const shapeNetwork = await createNetworkShaper(guest);
  await submitPreJoin(guest);
  await expectAudio(host);
  await getButton(guest, 'Mute').click();

  await shapeNetwork({ isOffline: true });
  // The delay is the length of the outage, not a wait for a condition.
  await Promise.all([
    guest.waitForTimeout(20_000),
    expect(guest.getByText('Reconnecting…')).toBeVisible(),
  ]);
  await shapeNetwork();

  await expectConnected(guest, ADAPTATION_TIMEOUT_MS);
  await expectVideo(host);
  await expectAudio(guest);
  await expect(getTile(host, 'Guest A · Guest · Muted')).toBeVisible();
});

test('the phone reports its call quality to the server', async ({ openPhone }) => {
  const { meeting, hostUser } = await startMeeting(openPhone, {}, AUDIO_ONLY);

  await expect
    .poll(() =>
      queryServerDatabase(
        'SELECT user_id, resolution FROM meetings_callquality WHERE meeting_id = $1',
        [meeting.id],
      ),
    )
    .toContainEqual({ user_id: hostUser.id, resolution: 'audio_only' });
});
