import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { setAppState } from '../../../../testing/device';
import { pressButton } from '../../../../testing/pressButton';
import { renderMeetingRoom } from '../../../../testing/renderMeetingRoom';

beforeEach(() => onlineManager.setOnline(true));

describe('the camera', () => {
  it('flips', async () => {
    const { media } = await renderMeetingRoom();

    await pressButton('Flip camera');

    expect(media.execute).toHaveBeenCalledWith({ type: 'flipCamera' });
  });

  it.each([
    ['on', [false, true]],
    ['off', []],
  ] as const)('when %s, is set to %j by a stay in the background', async (camera, expected) => {
    const { media } = await renderMeetingRoom();
    await act(async () => media.updateSnapshot({ camera }));

    await setAppState('background');
    await setAppState('active');

    const commands = media.execute.mock.calls.flat().filter(({ type }) => type === 'setCamera');
    expect(commands).toMatchObject(expected.map((isEnabled) => ({ isEnabled })));
  });
});

describe('the audio output', () => {
  async function openAudioSheet() {
    const { mediaAudio } = await renderMeetingRoom();
    mediaAudio.listRoutes.mockResolvedValue(['speaker', 'bluetooth']);
    mediaAudio.getCurrentRoute.mockResolvedValue('bluetooth');
    await pressButton('Audio output');
    return mediaAudio;
  }

  it('marks the current route', async () => {
    await openAudioSheet();

    expect(await screen.findByRole('radio', { name: 'Bluetooth' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Speaker' })).not.toBeChecked();
  });

  it('changes the route', async () => {
    const mediaAudio = await openAudioSheet();

    await userEvent.press(await screen.findByRole('radio', { name: 'Speaker' }));

    expect(mediaAudio.selectRoute).toHaveBeenCalledWith('speaker');
  });
});

it('shows the measured connection quality', async () => {
  const { media } = await renderMeetingRoom();
  const quality = {
    rttMs: 80,
    lossPercent: 2,
    sendingStep: '360p',
    receivingStep: '720p',
  } as const;
  await act(async () => media.updateSnapshot({ quality }));

  await pressButton('More options');
  await pressButton('Connection quality');

  for (const text of ['360p', '720p', '80 ms', '2%']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('says that it is reconnecting as soon as the phone is offline', async () => {
  await renderMeetingRoom();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Connection lost. Trying to reconnect…')).toBeOnTheScreen();
});

it('leads the host from the menu to the AI toggles', async () => {
  await renderMeetingRoom();

  await pressButton('More options');
  await pressButton('Captions and minutes');

  expect(screen.getByRole('switch', { name: 'Live captions' })).toBeOnTheScreen();
});
