import {
  AndroidAudioTypePresets,
  AudioSession,
  setupIOSAudioManagement,
} from '@livekit/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { SerialQueue } from '@/shared/services/session/SerialQueue';

import type { AudioRoute, MediaAudio, OngoingNotification } from '../mediaAudio';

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

/** The service keeps the microphone open, and its headless task keeps JavaScript timers running. */
async function startForegroundService({ title, body }: OngoingNotification): Promise<void> {
  // Android 14 throws if a service declares the microphone type without the permission.
  const canRecord = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  const runUntilStopped = (): Promise<void> => new Promise(() => undefined);
  await BackgroundService.start(runUntilStopped, {
    taskName: 'Meeting',
    taskTitle: title,
    taskDesc: body,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: canRecord ? ['mediaPlayback', 'microphone'] : ['mediaPlayback'],
  });
}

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
      if (Platform.OS === 'android') await startForegroundService(notification);
    }),

  stopSession: () =>
    queue.run(async () => {
      if (Platform.OS === 'android') await BackgroundService.stop();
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
