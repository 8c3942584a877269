import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useContact, useMessagingQuery } from '@/shared/hooks';
import type {
  GroupMember,
  Message,
  MessageSummary,
  VoiceContent,
} from '@/shared/services/messaging/models';
import { getDisplayName } from '@/shared/utils/getDisplayName';

import { describeContent, describeNotice, type MessageDescription } from '../utils/describeMessage';

const MAX_SEARCH_RESULT_COUNT = 100;

export function useMessage(messageId: string): Message | null {
  return useMessagingQuery(
    `message:${messageId}`,
    useCallback(
      ({ queries }) => {
        const message = queries.getMessage(messageId);
        const sender = message && queries.getContact(message.senderId);
        return sender?.isDeleted && message
          ? { ...message, senderName: getDisplayName(sender) }
          : message;
      },
      [messageId],
    ),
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
  const { userId: ownUserId, messaging } = useAccountServices();
  const actor = useContact(senderId);
  // Subscribes to the language, which the two functions read from i18next.
  useTranslation();
  if (content.kind !== 'system') return describeContent(content);
  const { getContact: findProfile } = messaging.queries;
  const context = {
    actor,
    isOwn: senderId === ownUserId,
    ownUserId,
    isRefused: state === 'failed',
    findProfile,
  };
  return { text: describeNotice(content.notice, context) };
}
