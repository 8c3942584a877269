import EventEmitter from 'eventemitter3';

import type {
  LocalNotification,
  NotificationPermission,
  PushEvent,
  PushService,
  PushToken,
} from '@/platform/push';

/** Holds notifications in memory, and emits scripted message and call pushes. */
export class FakePushService implements PushService {
  notifications: LocalNotification[] = [];
  badgeCount = 0;
  hasPushAlert = false;
  isRegistered = false;
  /** The data of the notification whose tap launched the app. */
  launchData: Record<string, string> | null = null;
  private readonly events = new EventEmitter<{
    incoming: [PushEvent];
    open: [Record<string, unknown>];
  }>();

  constructor(public permission: NotificationPermission = 'granted') {}

  emitScript(script: PushEvent[]): void {
    script.forEach((event) => this.events.emit('incoming', event));
  }

  tapLatestNotification(): void {
    const notification = this.notifications.pop();
    if (!notification) throw new Error('tapLatestNotification requires a displayed notification');
    this.events.emit('open', notification.data);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async register(onToken: (token: PushToken) => void): Promise<void> {
    this.isRegistered = true;
    onToken({ platform: 'android', value: 'fake-push-token' });
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onIncoming(handler: (event: PushEvent) => void): () => void {
    this.events.on('incoming', handler);
    return () => this.events.off('incoming', handler);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') this.notifications.push(notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }

  async dismissPushAlerts(): Promise<void> {
    this.hasPushAlert = false;
  }

  async dismissAllNotifications(): Promise<void> {
    this.notifications = [];
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  onOpen(handler: (data: Record<string, unknown>) => void): () => void {
    if (this.launchData) handler(this.launchData);
    this.events.on('open', handler);
    return () => this.events.off('open', handler);
  }
}
