import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushService, PushToken } from '../push';

const CHANNEL_ID = 'messages';
// An alert that FCM displayed has no data. Its identifier holds the tag that the server set.
const ANDROID_ALERT_PATTERN = /[?&]tag=messages&/;

const pushEventSchema = z.object({ type: z.enum(['message', 'call', 'reminder']), id: z.string() });

let tokenSubscription: Notifications.EventSubscription | undefined;

function parsePushEvent({
  request,
}: Notifications.Notification): z.infer<typeof pushEventSchema> | undefined {
  // For a push that Expo's service did not send, iOS exposes the data only as the trigger's payload.
  const payload =
    request.trigger && 'payload' in request.trigger
      ? request.trigger.payload
      : request.content.data;
  return pushEventSchema.safeParse(payload).data;
}

function isPushAlert(notification: Notifications.Notification): boolean {
  return (
    parsePushEvent(notification) !== undefined ||
    ANDROID_ALERT_PATTERN.test(notification.request.identifier)
  );
}

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', value: data };
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('notifications:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

// In the foreground a remote push stays silent, because the socket raises a local notification.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const isLocal = parsePushEvent(notification) === undefined;
    return {
      shouldShowBanner: isLocal,
      shouldShowList: isLocal,
      shouldPlaySound: isLocal,
      shouldSetBadge: false,
    };
  },
});

export const push: PushService = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android reports the status `denied` before the first request.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async register(onToken) {
    onToken(toPushToken(await Notifications.getDevicePushTokenAsync()));
    tokenSubscription?.remove();
    tokenSubscription = Notifications.addPushTokenListener((token) => onToken(toPushToken(token)));
  },

  async unregister() {
    tokenSubscription?.remove();
    await Notifications.unregisterForNotificationsAsync();
  },

  onIncoming(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const event = parsePushEvent(notification);
      if (event) handler(event);
    });
    return () => subscription.remove();
  },

  async showNotification({ id, ...content }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  async dismissPushAlerts() {
    const alerts = (await Notifications.getPresentedNotificationsAsync()).filter(isPushAlert);
    await Promise.all(
      alerts.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async setBadgeCount(count) {
    // Android's launchers count notifications themselves, and a count of 0 would cancel them all,
    // including that of a ringing call.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },

  onOpen(handler) {
    const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
      // Deferred, so that every handler subscribed in the same render receives the launch tap.
      setTimeout(Notifications.clearLastNotificationResponse, 0);
      handler(notification.request.content.data ?? {});
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
