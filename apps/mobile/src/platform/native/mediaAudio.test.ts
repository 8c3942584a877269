import { AudioSession } from '@livekit/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { mediaAudio } from './mediaAudio';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('@livekit/react-native', () => ({
  AndroidAudioTypePresets: {},
  AudioSession: {
    configureAudio: jest.fn(),
    getAudioOutputs: jest.fn(),
    selectAudioOutput: jest.fn(),
    startAudioSession: jest.fn(),
    stopAudioSession: jest.fn(),
  },
  setupIOSAudioManagement: jest.fn(),
}));

const NOTIFICATION = { title: 'Meeting in progress', body: 'Tap to return' };
const audioSession = jest.mocked(AudioSession);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

it.each([
  [true, 'background', ['mediaPlayback']],
  [true, 'active', ['mediaPlayback', 'microphone']],
  [false, 'active', ['mediaPlayback']],
] as const)(
  'with microphone permission %s in app state %s, runs a %j service on Android only',
  async (canRecord, appState, expectedTypes) => {
    AppState.currentState = appState;
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(canRecord);

    await mediaAudio.startSession(NOTIFICATION);

    const startedTypes = jest
      .mocked(BackgroundService.start)
      .mock.calls.map(([, options]) => options.foregroundServiceType);
    expect(startedTypes).toEqual(Platform.OS === 'android' ? [expectedTypes] : []);
  },
);

it('stops a session that is still starting only after it has started', async () => {
  await Promise.all([mediaAudio.startSession(NOTIFICATION), mediaAudio.stopSession()]);

  expect(audioSession.stopAudioSession.mock.invocationCallOrder[0]).toBeGreaterThan(
    audioSession.startAudioSession.mock.invocationCallOrder[0]!,
  );
});

it.each(['speaker', 'force_speaker'])(
  'selects the speaker by the output name %s',
  async (output) => {
    audioSession.getAudioOutputs.mockResolvedValue(['default', output]);

    await mediaAudio.selectRoute('speaker');

    expect(audioSession.selectAudioOutput).toHaveBeenCalledWith(output);
  },
);
