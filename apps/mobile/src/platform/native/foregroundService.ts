import { AppState, PermissionsAndroid, Platform, type NativeEventSubscription } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { SerialQueue } from '@/shared/services/session/SerialQueue';

import type { OngoingNotification } from '../mediaAudio';

const queue = new SerialQueue();
let appStateSubscription: NativeEventSubscription | undefined;
let runningService: { canRecord: boolean } | null = null;

async function stopService(): Promise<void> {
  runningService = null;
  await BackgroundService.stop();
}

/** Starts the service, or restarts it if it lacks the microphone type and may now declare it. */
async function updateService({ title, body }: OngoingNotification): Promise<void> {
  // Android 14 throws if a service declares the microphone type without the permission, or
  // from the background. The library does not catch that exception.
  const hasPermission = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  const canRecord = hasPermission && AppState.currentState !== 'background';
  if (runningService) {
    if (runningService.canRecord || !canRecord) return;
    await stopService();
  }
  const runUntilStopped = (): Promise<void> => new Promise(() => undefined);
  await BackgroundService.start(runUntilStopped, {
    taskName: 'Meeting',
    taskTitle: title,
    taskDesc: body,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: canRecord ? ['mediaPlayback', 'microphone'] : ['mediaPlayback'],
  });
  runningService = { canRecord };
}

/** The service keeps the microphone open, and its headless task keeps JavaScript timers running. */
export async function startForegroundService(notification: OngoingNotification): Promise<void> {
  if (Platform.OS !== 'android') return;
  appStateSubscription?.remove();
  // The app also becomes active when a permission prompt closes.
  appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    queue
      .run(() => updateService(notification))
      .catch((error: unknown) => console.warn('Updating the foreground service failed', error));
  });
  await queue.run(() => updateService(notification));
}

export async function stopForegroundService(): Promise<void> {
  if (Platform.OS !== 'android') return;
  appStateSubscription?.remove();
  await queue.run(stopService);
}
