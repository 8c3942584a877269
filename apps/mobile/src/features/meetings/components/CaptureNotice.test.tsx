import { screen } from '@testing-library/react-native';

import type { MediaSnapshot } from '@/shared/services/media';

import { FakeMediaSession } from '../../../../testing/meetings';
import { renderElement } from '../../../../testing/render';
import { CaptureNotices } from './CaptureNotice';

it.each<[Partial<MediaSnapshot>, string]>([
  [{ camera: 'denied' }, 'Camera access is off. You will join with audio only.'],
  [{ microphone: 'denied' }, 'Microphone access is off, so nobody can hear you.'],
  [
    { camera: 'denied', microphone: 'denied' },
    'Camera and microphone access are off. You can still listen.',
  ],
])('has one notice that leads to the settings for %j', async (statuses, expectedText) => {
  const media = new FakeMediaSession();
  media.updateSnapshot(statuses);

  await renderElement(<CaptureNotices media={media} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Open settings' })).toHaveLength(1);
});
