import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import type { OngoingNotification } from '../mediaAudio';

/** The service keeps the microphone open, and its headless task keeps JavaScript timers running. */
export async function startForegroundService({ title, body }: OngoingNotification): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Android 14 throws if a service declares the microphone type without the permission, or
  // from the background. The library does not catch that exception.
  const hasPermission = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  const canRecord = hasPermission && AppState.currentState !== 'background';
  const runUntilStopped = (): Promise<void> => new Promise(() => undefined);
  await BackgroundService.start(runUntilStopped, {
    taskName: 'Meeting',
    taskTitle: title,
    taskDesc: body,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: canRecord ? ['mediaPlayback', 'microphone'] : ['mediaPlayback'],
  });
}

export async function stopForegroundService(): Promise<void> {
  if (Platform.OS === 'android') await BackgroundService.stop();
}
