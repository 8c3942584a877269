export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

/** A remote push. It carries no content: the app fetches that from its own server. */
export interface PushEvent {
  type: 'message' | 'call' | 'reminder';
  id: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Passed to the `onOpen` handlers when the notification is tapped. */
  data: Record<string, string>;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;

  /** Registers with APNs or FCM, and reports the device token now and whenever it rotates. */
  register(onToken: (token: PushToken) => void): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the unsubscribe function. */
  onIncoming(handler: (event: PushEvent) => void): () => void;

  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Dismisses the alerts that the system displayed for remote pushes. */
  dismissPushAlerts(): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onOpen(handler: (data: Record<string, unknown>) => void): () => void;
}
