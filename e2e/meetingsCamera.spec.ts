import type { Page } from '@playwright/test';

import { expect, test, type OpenPhone } from './support/fixtures';
import { expectAudio, expectVideo, isCameraPictureVisible } from './support/media';
import {
  AUDIO_ONLY,
  getButton,
  openGuestPhone,
  startMeeting,
  submitPreJoin,
} from './support/meetings';

async function connectVideoSender(openPhone: OpenPhone) {
  const { host: receiver, meeting } = await startMeeting(openPhone, {}, AUDIO_ONLY);
  const sender = await openGuestPhone(openPhone, meeting);
  await submitPreJoin(sender);
  await expect.poll(() => isCameraPictureVisible(receiver)).toBe(true);
  return { sender, receiver };
}

/** In the preview, React Native's `AppState` follows the visibility of the document. */
function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('flipping opens the rear camera, whose video is decoded', async ({ openPhone }) => {
  const { sender, receiver } = await connectVideoSender(openPhone);
  await sender.evaluate(`{
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.openedFacingMode = constraints.video.facingMode;
      return stream;
    };
    window.openedFacingMode = null;
  }`);

  await getButton(sender, 'Flip camera').click();

  await expect.poll(() => sender.evaluate('openedFacingMode')).toBe('environment');
  await expectVideo(receiver);
});

test('in the background, audio continues and the camera pauses until the app returns', async ({
  openPhone,
}) => {
  const { sender, receiver } = await connectVideoSender(openPhone);

  await setVisibility(sender, 'hidden');
  await expect.poll(() => isCameraPictureVisible(receiver)).toBe(false);
  await Promise.all([expectAudio(sender), expectAudio(receiver)]);

  await setVisibility(sender, 'visible');
  await expectVideo(receiver);
});
