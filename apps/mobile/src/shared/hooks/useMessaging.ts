import { useCallback } from 'react';

import type { Contact, Conversation } from '../services/messaging/models';
import type { ChangeScope, MessagingService } from '../services/messaging/types';
import { getDisplayName } from '../utils/getDisplayName';
import { useAccountServices } from './useServices';
import { useSnapshot } from './useSnapshot';

export function useMessaging(): MessagingService {
  return useAccountServices().messaging;
}

/** Runs the memoised `read` again whenever `scope` is notified. */
export function useMessagingQuery<Result>(
  scope: ChangeScope,
  read: (messaging: MessagingService) => Result,
): Result {
  const messaging = useMessaging();
  return useSnapshot(
    useCallback((listener) => messaging.subscribe(scope, listener), [messaging, scope]),
    useCallback(() => read(messaging), [messaging, read]),
  );
}

export function useConversation(conversationId: string): Conversation | null {
  return useMessagingQuery(
    `conversation:${conversationId}`,
    useCallback(
      ({ queries }) => {
        const conversation = queries.getConversation(conversationId);
        return conversation?.peer
          ? { ...conversation, title: getDisplayName(conversation.peer) }
          : conversation;
      },
      [conversationId],
    ),
  );
}

export function useContact(userId: string): Contact | null {
  return useMessagingQuery(
    `contact:${userId}`,
    useCallback(({ queries }) => queries.getContact(userId), [userId]),
  );
}
