import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'first-token' }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { conversationId: 'conversation-1' } } } },
  }),
  getPresentedNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function callLatestListener(addListener: unknown, event: unknown) {
  (addListener as jest.Mock).mock.lastCall[0](event);
}

describe('native push', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await push.getPermission()).toBe(expected);
  });

  it('reports the current token and each rotation', async () => {
    const onToken = jest.fn();

    await push.register(onToken);
    callLatestListener(Notifications.addPushTokenListener, { data: 'second-token' });

    expect(onToken.mock.calls).toEqual([
      [{ platform: Platform.OS, value: 'first-token' }],
      [{ platform: Platform.OS, value: 'second-token' }],
    ]);
  });

  it('uses the notification id as its identifier', async () => {
    await push.showNotification({ id: 'message-1', title: 'Kenji', body: 'New message', data: {} });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'message-1' }),
    );
  });

  it.each([
    ['an APNs push', { trigger: { payload: { type: 'call', id: '1' } }, content: {} }, 1],
    ['an FCM push', { trigger: { type: 'push' }, content: { data: { type: 'call', id: '1' } } }, 1],
    ['a local notification', { trigger: null, content: { data: { conversationId: '1' } } }, 0],
  ])('emits events for %s', (_name, request, expectedCount) => {
    const handler = jest.fn();
    push.onIncoming(handler);

    callLatestListener(Notifications.addNotificationReceivedListener, { request });

    expect(handler).toHaveBeenCalledTimes(expectedCount);
  });

  it('dismisses only the alerts of remote pushes', async () => {
    const apnsAlert = { identifier: 'apns', trigger: { payload: { type: 'message', id: '1' } } };
    const fcmAlert = { identifier: 'expo-notifications://foreign_notifications?tag=messages&id=0' };
    const ringingCall = { identifier: 'expo-notifications://foreign_notifications?id=8400' };
    const requests = [apnsAlert, fcmAlert, ringingCall, { identifier: 'message-1' }];
    (Notifications.getPresentedNotificationsAsync as jest.Mock).mockResolvedValue(
      requests.map((request) => ({ request: { ...request, content: {} } })),
    );

    await push.dismissPushAlerts();

    expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([
      [apnsAlert.identifier],
      [fcmAlert.identifier],
    ]);
  });

  it('sets the badge on iOS only', async () => {
    await push.setBadgeCount(0);

    expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('reports the tap that launched the app', () => {
    const handler = jest.fn();

    push.onOpen(handler);

    expect(handler).toHaveBeenCalledWith({ conversationId: 'conversation-1' });
  });
});
