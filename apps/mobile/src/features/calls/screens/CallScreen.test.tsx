import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import {
  CALL_PEER,
  createCallFixture,
  createIncomingCall,
  createOutgoingCall,
} from '../../../../testing/calls';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { CallScreen } from './CallScreen';

// Its animation frames would update the screen outside `act`.
jest.mock('react-native-countdown-circle-timer', () => ({ CountdownCircleTimer: jest.fn() }));

let phone: ReturnType<typeof createCallFixture>;

beforeEach(async () => {
  onlineManager.setOnline(true);
  phone = createCallFixture();
  await renderScreen(CallScreen, phone.renderOptions);
});
afterEach(() => act(async () => phone.calls.getSnapshot()?.hangUp()));

const receiveCall = () => act(async () => phone.events.emit('call.ring', createIncomingCall()));
const startCall = () => act(async () => phone.calls.startCall(CALL_PEER, { hasVideo: false }));

it('announces the caller and the buttons to a screen reader', async () => {
  await receiveCall();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Incoming video call from Kenji Sato. Choose Decline, Audio only or Accept.',
  );
  for (const name of ['Decline', 'Audio only', 'Accept']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it.each([
  ['Accept', ['setMicrophone', 'setCamera']],
  ['Audio only', ['setMicrophone']],
  ['Decline', []],
])('%s runs the media commands %j', async (buttonName, expectedTypes) => {
  await receiveCall();

  await pressButton(buttonName);

  expect(phone.media.execute.mock.calls.map(([{ type }]) => type)).toEqual(expectedTypes);
});

it('starts the countdown circle at the time that is left to ring', async () => {
  const call = createIncomingCall({ remaining_ring_ms: 30_000 });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await act(async () => phone.events.emit('call.ring', call));
  clock.mockRestore();

  expect(jest.mocked(CountdownCircleTimer).mock.lastCall?.[0]).toMatchObject({
    isPlaying: true,
    duration: 45,
    initialRemainingTime: 30,
  });
});

it('flips the camera', async () => {
  await startCall();
  await act(async () => phone.media.updateSnapshot({ camera: 'on' }));

  await pressButton('Flip camera');

  expect(phone.media.execute).toHaveBeenCalledWith({ type: 'flipCamera' });
});

it('says that it is reconnecting as soon as the phone is offline', async () => {
  phone.receiveKey();
  await receiveCall();
  await pressButton('Audio only');
  await act(async () => phone.connectPeer());

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Connection lost. Trying to reconnect…')).toBeOnTheScreen();
});

it('switches to the speaker', async () => {
  await startCall();

  await pressButton('Turn speaker on');

  expect(screen.getByRole('button', { name: 'Turn speaker off' })).toBeOnTheScreen();
});

it('offers to call a busy person again', async () => {
  phone.api.startCall.mockResolvedValue(createOutgoingCall({ state: 'busy' }));

  await startCall();

  expect(screen.getByText('Busy in another call or a meeting')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call again' })).toBeOnTheScreen();
});

it('names the cause of a failure', async () => {
  phone.api.startCall.mockRejectedValue({ code: 'callee_blocked' });

  await startCall();

  expect(screen.getByRole('alert')).toHaveTextContent(/You blocked this person/);
});
