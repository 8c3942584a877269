import { getChromiumLaunchOptions } from '../scripts/lib/chromium';
import { expect, test } from './support/fixtures';
import { expectVideo } from './support/media';
import {
  AUDIO_ONLY,
  chooseMoreOption,
  expectConnected,
  getButton,
  getTile,
  openGuestPhone,
  startMeeting,
  submitPreJoin,
} from './support/meetings';

// Answers the screen picker with a synthetic display.
test.use({ launchOptions: getChromiumLaunchOptions('--use-fake-ui-for-media-stream') });

test('a shared screen is decoded until the host turns sharing off', async ({ openPhone }) => {
  const { host, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openPhone, meeting);
  await submitPreJoin(guest, AUDIO_ONLY);
  await expectConnected(guest);

  await chooseMoreOption(guest, 'Share screen');
  await expect(getTile(host, 'Guest A’s screen')).toBeVisible();
  await expectVideo(host);

  await getButton(host, 'Host controls').click();
  await host.getByRole('switch', { name: 'Others can share their screen' }).click();
  await expect(getTile(host, 'Guest A’s screen')).toHaveCount(0);
  await expect(guest.getByText('You are sharing your screen.')).toHaveCount(0);
});
