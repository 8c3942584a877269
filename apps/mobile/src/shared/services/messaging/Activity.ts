import type { Schemas } from '../api';
import { deriveDirectConversationId } from '../crypto/conversationIds';
import { HEARTBEAT_INTERVAL_MS } from '../realtime/RealtimeClient';
import type { MessagingContext } from './context';
import { findConversation } from './store/conversations';
import type { ActivityService, ChangeScope, Unsubscribe } from './types';

const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 6000;
const PRESENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 5000;

type Timer = ReturnType<typeof setTimeout>;

/** The server keeps no presence: a phone asks its peer on each heartbeat, and the peer answers. */
export class Activity implements ActivityService {
  /** For each scope, the users who are active in it and the timers that end their activity. */
  private readonly activeUsers = new Map<ChangeScope, Map<string, Timer>>();
  private readonly typingReportTimes = new Map<string, number>();
  private readonly watches = new Set<{ conversationId: string }>();

  constructor(private readonly context: MessagingContext) {}

  reportTyping = (conversationId: string): void => {
    if (
      Math.abs(Date.now() - (this.typingReportTimes.get(conversationId) ?? 0)) < TYPING_INTERVAL_MS
    )
      return;
    this.typingReportTimes.set(conversationId, Date.now());
    this.sendPresence(conversationId, 'typing');
  };

  getTypingUserIds = (conversationId: string): string[] => [
    ...(this.activeUsers.get(`typing:${conversationId}`)?.keys() ?? []),
  ];

  watchPresence = (userId: string): Unsubscribe => {
    const watch = {
      conversationId: deriveDirectConversationId(this.context.crypto, this.context.userId, userId),
    };
    this.watches.add(watch);
    this.sendPresence(watch.conversationId, 'query');
    return () => this.watches.delete(watch);
  };

  isOnline = (userId: string): boolean =>
    this.activeUsers.get(`presence:${userId}`)?.has(userId) ?? false;

  queryWatchedUsers(): void {
    for (const { conversationId } of this.watches) this.sendPresence(conversationId, 'query');
  }

  handlePresence({
    conversation_id: conversationId,
    user_id: userId,
    state,
  }: Schemas['Presence']): void {
    // A conversation that is not in the Chats list must not reveal that this user is online.
    if (!findConversation(this.context, conversationId)?.isListed) return;
    this.activate(`presence:${userId}`, userId, PRESENCE_TIMEOUT_MS);
    if (state === 'typing') this.activate(`typing:${conversationId}`, userId, TYPING_TIMEOUT_MS);
    if (state === 'query') this.sendPresence(conversationId, 'online');
  }

  clearTyping(conversationId: string, userId: string): void {
    this.deactivate(`typing:${conversationId}`, userId);
  }

  clearAll(): void {
    for (const [scope, timers] of this.activeUsers) {
      for (const userId of timers.keys()) this.deactivate(scope, userId);
    }
  }

  private sendPresence(conversationId: string, state: Schemas['Presence']['state']): void {
    const isOnServer = findConversation(this.context, conversationId)?.recipientVersion;
    if (isOnServer)
      this.context.realtime.send('presence', { conversation_id: conversationId, state });
  }

  private activate(scope: ChangeScope, userId: string, timeoutMs: number): void {
    const timers = this.activeUsers.get(scope) ?? new Map<string, Timer>();
    const previousTimer = timers.get(userId);
    clearTimeout(previousTimer);
    this.activeUsers.set(
      scope,
      timers.set(
        userId,
        setTimeout(() => this.deactivate(scope, userId), timeoutMs),
      ),
    );
    if (previousTimer === undefined) this.context.transactions.notify(scope);
  }

  private deactivate(scope: ChangeScope, userId: string): void {
    const timers = this.activeUsers.get(scope);
    clearTimeout(timers?.get(userId));
    if (timers?.delete(userId)) this.context.transactions.notify(scope);
  }
}
