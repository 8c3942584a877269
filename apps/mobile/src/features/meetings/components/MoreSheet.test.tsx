import { screen } from '@testing-library/react-native';

import type { LiveMeeting, MeetingSession } from '@/shared/services/meetings';

import {
  createOpenSnapshot,
  createTestMeeting,
  FakeMediaSession,
} from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderElement } from '../../../../testing/render';
import { MoreSheet } from './MoreSheet';

async function pressShareScreen(overrides: Partial<LiveMeeting>, isHost: boolean) {
  const meeting = createTestMeeting(overrides);
  const media = new FakeMediaSession();
  const session = { context: { preview: meeting, media: { session: media } } };
  await renderElement(
    <MoreSheet
      isOpen
      session={session as unknown as MeetingSession}
      snapshot={createOpenSnapshot({ meeting, isHost })}
      onOpenSheet={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  await pressButton('Share screen');
  return media;
}

it('lets the host share a screen while others cannot', async () => {
  const media = await pressShareScreen({ screen_sharing_allowed: false }, true);

  expect(media.execute).toHaveBeenCalledWith({ type: 'setScreenShare', isEnabled: true });
});

it.each([
  [{ screen_sharing_allowed: false }, false, /The host has turned off screen sharing/],
  [{ e2ee: true }, true, /the encryption that high-security rooms use/],
])('explains why a screen cannot be shared with %j', async (overrides, isHost, expectedText) => {
  const media = await pressShareScreen(overrides, isHost);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(media.execute).not.toHaveBeenCalled();
});
