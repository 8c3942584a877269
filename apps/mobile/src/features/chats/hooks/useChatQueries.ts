import { useCallback } from 'react';

import { useAccountServices, useMessagingQuery } from '@/shared/hooks';
import type {
  GroupMember,
  Message,
  MessageSummary,
  VoiceContent,
} from '@/shared/services/messaging/models';

import { describeContent, describeNotice, type MessageDescription } from '../utils/describeMessage';

const MAX_SEARCH_RESULT_COUNT = 100;

export function useMessage(messageId: string): Message | null {
  return useMessagingQuery(
    `message:${messageId}`,
    useCallback(({ queries }) => queries.getMessage(messageId), [messageId]),
  );
}

export function useVoiceDraft(conversationId: string): VoiceContent | null {
  return useMessagingQuery(
    `conversation:${conversationId}`,
    useCallback(
      ({ queries }) => queries.getConversation(conversationId)?.voiceDraft ?? null,
      [conversationId],
    ),
  );
}

export function useMembers(conversationId: string): GroupMember[] {
  return useMessagingQuery(
    `members:${conversationId}`,
    useCallback(({ queries }) => queries.listMembers(conversationId), [conversationId]),
  );
}

export function useUnreadConversationCount(): number {
  return useMessagingQuery(
    'conversationList',
    useCallback(({ queries }) => queries.countUnreadConversations(), []),
  );
}

export function useHasConversations(filter: 'any' | 'archived'): boolean {
  return useMessagingQuery(
    'conversationList',
    useCallback(
      ({ queries }) => queries.listConversationIds({ filter, limit: 1 }).length > 0,
      [filter],
    ),
  );
}

export function useMessageSearch(text: string, conversationId?: string): MessageSummary[] {
  return useMessagingQuery(
    'conversationList',
    useCallback(
      ({ queries }) =>
        text
          ? queries.searchMessages({ text, conversationId, limit: MAX_SEARCH_RESULT_COUNT })
          : [],
      [text, conversationId],
    ),
  );
}

export function useMessageDescription({
  content,
  senderId,
  state,
}: MessageSummary): MessageDescription {
  const { userId: ownUserId } = useAccountServices();
  return useMessagingQuery(
    `contact:${senderId}`,
    useCallback(
      ({ queries }) => {
        if (content.kind !== 'system') return describeContent(content);
        const findName = (userId: string): string | undefined =>
          queries.getContact(userId)?.displayName;
        const context = { actorId: senderId, ownUserId, isRefused: state === 'failed', findName };
        return { text: describeNotice(content.notice, context) };
      },
      [content, senderId, state, ownUserId],
    ),
  );
}
