import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { pressButton } from '../../../../testing/pressButton';
import { renderMeetingRoom } from '../../../../testing/renderMeetingRoom';

describe('the camera', () => {
  function changeAppState(state: AppStateStatus) {
    return act(async () => {
      AppState.currentState = state;
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
    });
  }

  beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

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

    await changeAppState('background');
    await changeAppState('active');

    const commands = media.execute.mock.calls.flat().filter(({ type }) => type === 'setCamera');
    expect(commands).toMatchObject(expected.map((isEnabled) => ({ isEnabled })));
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
