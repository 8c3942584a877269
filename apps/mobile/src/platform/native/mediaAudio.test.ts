import { AudioSession } from '@livekit/react-native';

import { startForegroundService } from './foregroundService';
import { mediaAudio } from './mediaAudio';

jest.mock('./foregroundService', () => ({
  startForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));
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

beforeEach(() => jest.clearAllMocks());

it('starts the foreground service with the session', async () => {
  await mediaAudio.startSession(NOTIFICATION);

  expect(startForegroundService).toHaveBeenCalledWith(NOTIFICATION);
});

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

it.each([
  [['default', 'force_speaker'], 'automatic'],
  [['earpiece', 'speaker'], 'speaker'],
  [['speaker', 'bluetooth'], 'bluetooth'],
])('with the outputs %j, starts on the route %s', async (outputs, expectedRoute) => {
  audioSession.getAudioOutputs.mockResolvedValue(outputs);

  await mediaAudio.startSession(NOTIFICATION);

  expect(await mediaAudio.getCurrentRoute()).toBe(expectedRoute);
});

it('reports the selected route', async () => {
  audioSession.getAudioOutputs.mockResolvedValue(['earpiece', 'speaker']);

  await mediaAudio.selectRoute('earpiece');

  expect(await mediaAudio.getCurrentRoute()).toBe('earpiece');
});
