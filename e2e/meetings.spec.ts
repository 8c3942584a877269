import { connectBareClient, openBareClient } from './support/bareClient';
import { expect, test } from './support/fixtures';
import {
  expectAudio,
  expectAudioAndVideo,
  readInboundStats,
  recordPeerConnections,
} from './support/media';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  closeSheet,
  confirmHostAction,
  expectConnected,
  getButton,
  getInvitePath,
  getTile,
  joinFromList,
  openGuestPhone,
  openMemberPhone,
  startMeeting,
  submitPreJoin,
} from './support/meetings';

test(
  'a guest joins from a link until the meeting ends',
  { tag: '@acceptance-08' },
  async ({ openPhone }) => {
    const { page: host } = await openMemberPhone(openPhone, 'Amara Okafor');
    await getButton(host, 'Meet now').click();
    await getButton(host, /^Standard meeting/).click();
    await submitPreJoin(host);
    await getButton(host, 'Invite people').click();
    await getButton(host, 'Copy link').click();
    const invitePath = getInvitePath({
      invite_url: await host.evaluate(() => navigator.clipboard.readText()),
    });

    const guest = await openPhone();
    await recordPeerConnections(guest);
    await guest.goto(invitePath);
    await getButton(guest, 'Accept').click();
    await guest.getByRole('textbox', { name: 'Your name' }).fill('Guest A');
    await submitPreJoin(guest);

    await expect(getTile(host, 'Guest A · Guest')).toBeVisible();
    await expectAudioAndVideo(host, guest);

    await closeSheet(host);
    await getButton(host, 'Leave meeting').click();
    await getButton(host, 'End meeting for all').click();
    await expect(guest.getByRole('heading', { name: 'Meeting has ended' })).toBeVisible();
    await guest.goto(invitePath);
    await expect(guest.getByRole('heading', { name: 'Meeting has ended' })).toBeVisible();
  },
);

test('a guest in the waiting room receives media only after admission', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, { waiting_room: true });
  const guest = await openGuestPhone(openPhone, meeting);
  await submitPreJoin(guest, AUDIO_ONLY);
  await expect(host.getByText('Guest A is waiting to join.')).toBeVisible();
  expect((await readInboundStats(guest)).packetsReceived).toBe(0);

  await getButton(host, 'View').click();
  await getButton(host, 'Admit Guest A').click();

  await expectAudioAndVideo(guest);
});

test('a removed guest is disconnected and cannot use their old relay token', async ({
  openPhone,
}) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  const joinResponse = guest.waitForResponse((response) => response.url().endsWith('/guests'));
  await submitPreJoin(guest, AUDIO_ONLY);
  const { token } = (await (await joinResponse).json()).attendance.relay;
  await expectAudio(guest);

  await confirmHostAction(host, 'Guest A', 'Remove from meeting');

  await expect(guest.getByText('You were removed from the meeting')).toBeVisible();
  await expect(getTile(host, 'Guest A')).toHaveCount(0);
  await expect(connectBareClient(await openBareClient(openPhone), token)).rejects.toThrow(
    /revoked/,
  );
});

test('a guest who force-quits rejoins as one tile, without the waiting room', async ({
  openPhone,
}) => {
  const { host, meeting } = await startMeeting(openPhone, { waiting_room: true }, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  await submitPreJoin(guest, AUDIO_ONLY);
  await getButton(host, 'View').click();
  await getButton(host, 'Admit Guest A').click();
  await expectConnected(guest);

  // The first page stays connected, as a killed app does until the relay times it out.
  const relaunchedGuest = await guest.context().newPage();
  await relaunchedGuest.goto(getInvitePath(meeting));
  await relaunchedGuest.getByRole('textbox', { name: 'Your name' }).fill('Guest A');
  await submitPreJoin(relaunchedGuest, AUDIO_ONLY);

  await expectConnected(relaunchedGuest);
  await expect(getTile(host, 'Guest A')).toHaveCount(1);
});

test('a host who drops rejoins with controls while the guest stays', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  await submitPreJoin(guest, AUDIO_ONLY);

  await host.goto(getInvitePath(meeting));
  await submitPreJoin(host, AUDIO_ONLY);
  await expectAudio(host);
  await getButton(host, 'Host controls').click();
  await getButton(host, 'Mute all').click();

  await expect(guest.getByText('The host muted you.')).toBeVisible();
  await expect(getButton(guest, 'Unmute')).toBeVisible();
});

test('the host hands over to a member', async ({ openPhone }) => {
  const member = await openMemberPhone(openPhone, 'Priya Nair');
  const { host, meeting } = await startMeeting(
    openPhone,
    { invitee_ids: [member.user.id] },
    AUDIO_ONLY,
  );
  await joinFromList(member.page, meeting.title, AUDIO_ONLY);
  await expectAudio(host);

  await confirmHostAction(host, 'Priya Nair', 'Make host');

  await expect(getButton(member.page, 'Host controls')).toBeVisible();
  await expect(getButton(host, 'Participants')).toBeVisible();
});

test('a guest without camera or microphone access listens, raises a hand and chats', async ({
  openPhone,
}) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting, 'Guest A', { permissions: [] });
  await expect(guest.getByText(/^Camera and microphone access are off/)).toBeVisible();
  await getButton(guest, 'Join meeting').click();
  await expectAudio(guest);
  await expect(guest.getByText('Microphone access is off, so nobody can hear you.')).toBeVisible();

  await chooseMoreOption(guest, 'Raise hand');
  await getButton(guest, 'Meeting chat').click();
  await guest.getByRole('textbox', { name: 'Message everyone' }).fill('Ça marche 👍');
  await getButton(guest, 'Send').click();

  await expect(getTile(host, 'Guest A · Guest · Muted · Hand raised')).toBeVisible();
  await getButton(host, 'Meeting chat').click();
  await expect(host.getByText('Ça marche 👍')).toBeVisible();
});

test('a minimised meeting keeps playing', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  await submitPreJoin(await openGuestPhone(openPhone, meeting));

  await getButton(host, 'Minimise').click();
  await host.getByRole('tab', { name: 'Chats' }).click();

  await expectAudioAndVideo(host);
  await getButton(host, 'Return to meeting').click();
  await expectConnected(host);
});
