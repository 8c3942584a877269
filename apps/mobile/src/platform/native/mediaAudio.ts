import {
  AndroidAudioTypePresets,
  AudioSession,
  setupIOSAudioManagement,
} from '@livekit/react-native';

import { SerialQueue } from '@/shared/services/session/SerialQueue';

import type { AudioRoute, MediaAudio } from '../mediaAudio';
import { startForegroundService, stopForegroundService } from './foregroundService';

const ROUTES_BY_OUTPUT: Record<string, AudioRoute> = {
  bluetooth: 'bluetooth',
  default: 'automatic',
  earpiece: 'earpiece',
  force_speaker: 'speaker',
  headset: 'headset',
  speaker: 'speaker',
};

// A meeting can close while its audio session is still starting.
const queue = new SerialQueue();
let stopIosAudioManagement: (() => void) | undefined;

export const mediaAudio: MediaAudio = {
  startSession: (notification) =>
    queue.run(async () => {
      stopIosAudioManagement = setupIOSAudioManagement();
      await AudioSession.configureAudio({
        android: {
          preferredOutputList: ['bluetooth', 'headset', 'speaker', 'earpiece'],
          audioTypeOptions: AndroidAudioTypePresets.communication,
        },
        ios: { defaultOutput: 'speaker' },
      });
      await AudioSession.startAudioSession();
      await startForegroundService(notification);
    }),

  stopSession: () =>
    queue.run(async () => {
      await stopForegroundService();
      await AudioSession.stopAudioSession();
      stopIosAudioManagement?.();
    }),

  async listRoutes() {
    return (await AudioSession.getAudioOutputs()).flatMap(
      (output) => ROUTES_BY_OUTPUT[output] ?? [],
    );
  },

  async selectRoute(route) {
    const outputs = await AudioSession.getAudioOutputs();
    const output = outputs.find((candidate) => ROUTES_BY_OUTPUT[candidate] === route);
    if (!output) throw new Error(`The audio route ${route} is not available`);
    await AudioSession.selectAudioOutput(output);
  },
};
