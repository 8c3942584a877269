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

const ANDROID_OUTPUT_ORDER = ['bluetooth', 'headset', 'speaker', 'earpiece'] as const;

// A meeting can close while its audio session is still starting.
const queue = new SerialQueue();
let stopIosAudioManagement: (() => void) | undefined;
let selectedRoute: AudioRoute = 'automatic';

async function listRoutes(): Promise<AudioRoute[]> {
  return (await AudioSession.getAudioOutputs()).flatMap((output) => ROUTES_BY_OUTPUT[output] ?? []);
}

export const mediaAudio: MediaAudio = {
  startSession: (notification) =>
    queue.run(async () => {
      selectedRoute = 'automatic';
      stopIosAudioManagement = setupIOSAudioManagement();
      await AudioSession.configureAudio({
        android: {
          preferredOutputList: [...ANDROID_OUTPUT_ORDER],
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

  listRoutes,

  // The library does not report its output, so this repeats its order of preference.
  async getCurrentRoute() {
    const routes = await listRoutes();
    return (
      [selectedRoute, ...ANDROID_OUTPUT_ORDER].find((route) => routes.includes(route)) ?? 'speaker'
    );
  },

  async selectRoute(route) {
    const outputs = await AudioSession.getAudioOutputs();
    const output = outputs.find((candidate) => ROUTES_BY_OUTPUT[candidate] === route);
    if (!output) throw new Error(`The audio route ${route} is not available`);
    await AudioSession.selectAudioOutput(output);
    selectedRoute = route;
  },
};
