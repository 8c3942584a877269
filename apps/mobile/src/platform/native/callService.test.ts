import { EventEmitter } from 'eventemitter3';

import { callService } from './callService';

const mockEvents = new EventEmitter();

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('expo', () => {
  const moduleMock = {
    addListener(name: string, listener: () => void) {
      mockEvents.on(name, listener);
      return { remove: () => mockEvents.off(name, listener) };
    },
    answerCall: jest.fn(),
    fulfillIncomingCallAnswered: jest.fn(),
    getActiveCallSession: jest.fn(),
    getAudioSessionState: () => ({
      isActive: false,
      currentRoute: { outputs: [{ portType: 'bluetoothHFP' }] },
    }),
    prepareAudioSessionForCall: jest.fn(),
    reportCallEnded: jest.fn(),
    reportIncomingCall: jest.fn(),
    setAudioSessionPortOverride: jest.fn(),
    setMuted: jest.fn(),
  };
  return { requireNativeModule: () => moduleMock };
});
jest.mock('./foregroundService', () => ({
  startForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));

const nativeModule = jest.requireMock('expo').requireNativeModule();
const CALL = { id: 'call-1', peerName: 'Kenji Sato', hasVideo: true };
const SESSION = {
  id: 'session-1',
  status: 'ringing',
  options: { hasVideo: false },
  remoteParticipants: [{ id: CALL.id }],
};
const handleAction = jest.fn();

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
  nativeModule.getActiveCallSession.mockResolvedValue(SESSION);
  callService.onAction(handleAction);
});

it('reports an incoming call under the name of the caller', async () => {
  nativeModule.getActiveCallSession.mockResolvedValue(null);

  await callService.reportIncomingCall(CALL);

  expect(nativeModule.reportIncomingCall.mock.calls).toMatchObject([
    [{ hasVideo: true, caller: { id: CALL.id, displayName: 'Kenji Sato' } }],
  ]);
});

it('does not report a call that a push has reported', async () => {
  await callService.reportIncomingCall(CALL);

  expect(nativeModule.reportIncomingCall).not.toHaveBeenCalled();
});

it('ends the second session that a late push creates', async () => {
  mockEvents.emit('onIncomingCallReported', { id: 'session-2' });
  await flushPromises();
  mockEvents.emit('onCallReportedEnded', { id: 'session-2', session: SESSION });

  expect(nativeModule.reportCallEnded).toHaveBeenCalledWith('session-2', 'answeredElsewhere');
  expect(handleAction).not.toHaveBeenCalled();
});

it('completes an answer only once the audio session is active', async () => {
  const onAnswered = jest.fn();
  void callService.answerCall(CALL.id).then(onAnswered);
  await flushPromises();
  expect(onAnswered).not.toHaveBeenCalled();

  mockEvents.emit('onAudioSessionActivated');
  await flushPromises();

  expect(onAnswered).toHaveBeenCalled();
});

it('fulfils and forwards an answer from the system call screen', async () => {
  mockEvents.emit('onCallAnswered', { id: SESSION.id, requestId: 'request-1' });
  await flushPromises();

  expect(nativeModule.fulfillIncomingCallAnswered).toHaveBeenCalledWith('request-1');
  expect(handleAction).toHaveBeenCalledWith({ type: 'answer', callId: CALL.id, hasVideo: false });
});

it('ignores a replayed answer of an earlier call', async () => {
  mockEvents.emit('onCallAnswered', { id: 'earlier-session', requestId: 'request-0' });
  await flushPromises();

  expect(handleAction).not.toHaveBeenCalled();
});

it('leaves the video configuration to turn the speaker off', () => {
  callService.setSpeaker(false);

  expect(nativeModule.prepareAudioSessionForCall).toHaveBeenCalledWith(false);
});

it('forwards a hang-up from the system call screen', () => {
  mockEvents.emit('onCallEnded', { id: SESSION.id, session: SESSION });

  expect(handleAction).toHaveBeenCalledWith({ type: 'end', callId: CALL.id });
});

it('ignores the echo of its own mute', async () => {
  await callService.setMuted(CALL.id, true);

  mockEvents.emit('onSetMutedAction', { id: SESSION.id, isMuted: true });
  await flushPromises();

  expect(handleAction).not.toHaveBeenCalled();
});

it('leaves the foreground service of a meeting running when a call is declined', async () => {
  nativeModule.getActiveCallSession.mockResolvedValue({ ...SESSION, id: 'session-3' });

  await callService.endCall(CALL.id, 'remoteEnded');

  expect(jest.requireMock('./foregroundService').stopForegroundService).not.toHaveBeenCalled();
});

it('names the audio route', () => {
  expect(callService.getAudioRoute()).toBe('bluetooth');
});
