import { MAX_TEXT_BYTES } from '@/shared/utils/messageLimits';

import type { MessagingContext } from '../context';
import type { Outbox } from '../delivery/Outbox';
import { findOutboxEntry } from '../delivery/outboxEntries';
import { MessagingError } from '../errors';
import type { MessageContent } from '../models';
import {
  isTextWithinLimit,
  messagePayloadSchema,
  type ContentPayload,
  type MessagePayload,
  type UpdatePayload,
} from '../payloads';
import { isValidVote } from '../queries/messageDetails';
import { getConversationRow } from '../store/conversations';
import { listPendingDeletionIds, truncateWriteAheadLog } from '../store/history';
import { assertCanSend } from '../store/members';
import { deleteMessage, getMessageRow, type MessageRow } from '../store/messages';
import { recordLocalChange } from '../store/settings';
import type { MessageCommands, OutgoingContent } from '../types';

export function validatePayload(payload: unknown): MessagePayload {
  const result = messagePayloadSchema.safeParse(payload);
  if (result.success) return result.data;
  throw new MessagingError('invalid_message', result.error.message);
}

function assertTextLength(text: string): void {
  if (isTextWithinLimit(text)) return;
  throw new MessagingError('message_too_long', `text must be at most ${MAX_TEXT_BYTES} bytes`);
}

function assertApplicable(isApplicable: boolean, command: string, message: MessageRow): void {
  if (isApplicable) return;
  throw new MessagingError(
    'invalid_message',
    `${command} does not apply to ${message.kind} message ${message.id}`,
  );
}

export function createMessageCommands(context: MessagingContext, queue: Outbox): MessageCommands {
  const { attachments, userId } = context;

  function assertCanSendTo(conversationId: string): void {
    assertCanSend(context, getConversationRow(context, conversationId));
  }

  async function stageContent(content: OutgoingContent): Promise<MessageContent> {
    if (!('file' in content)) return content;
    const { file, ...fields } = content;
    return { ...fields, attachment: await attachments.stage(file) };
  }

  async function enqueueContent(
    conversationId: string,
    content: MessageContent,
    options: Pick<ContentPayload, 'replyToId' | 'isForwarded'> = {},
  ): Promise<string> {
    try {
      return await queue.enqueue(
        conversationId,
        validatePayload({ type: 'content', content, ...options }),
      );
    } catch (error) {
      if ('attachment' in content) attachments.delete(content.attachment.id);
      throw error;
    }
  }

  async function enqueueUpdate(
    { conversationId }: MessageRow,
    payload: UpdatePayload,
  ): Promise<void> {
    assertCanSendTo(conversationId);
    await queue.enqueue(conversationId, validatePayload(payload));
  }

  async function deleteLocally(messageId: string): Promise<void> {
    const message = getMessageRow(context, messageId);
    if (listPendingDeletionIds(context, message.conversationId).includes(messageId)) {
      throw new MessagingError(
        'deletion_pending',
        `The deletion of message ${messageId} is still queued`,
      );
    }
    context.transactions.run(() => {
      deleteMessage(context, message);
      recordLocalChange(context);
      truncateWriteAheadLog(context);
    });
    queue.scheduleSending(message.conversationId);
  }

  return {
    deleteLocally,
    async sendMessage(conversationId, content, options) {
      assertCanSendTo(conversationId);
      if (content.kind === 'text') assertTextLength(content.text);
      if (content.kind === 'file') assertTextLength(content.caption);
      return enqueueContent(conversationId, await stageContent(content), options);
    },
    async forwardMessage(messageId, conversationIds) {
      const { content } = getMessageRow(context, messageId);
      conversationIds.forEach(assertCanSendTo);
      for (const conversationId of conversationIds) {
        const copy =
          'attachment' in content
            ? { ...content, attachment: await attachments.copy(content.attachment.id) }
            : content;
        await enqueueContent(conversationId, copy, { isForwarded: true });
      }
    },
    async editMessage(messageId, text) {
      const message = getMessageRow(context, messageId);
      const hasText = message.kind === 'file' || (message.kind === 'text' && text.trim() !== '');
      assertApplicable(message.senderId === userId && hasText, 'editMessage', message);
      assertTextLength(text);
      await enqueueUpdate(message, { type: 'edit', messageId, text });
    },
    async deleteForEveryone(messageId) {
      const message = getMessageRow(context, messageId);
      assertApplicable(
        message.senderId === userId && message.kind !== 'system',
        'deleteForEveryone',
        message,
      );
      const entry = findOutboxEntry(context, messageId);
      const wasNeverTransmitted = entry?.sequence === null && entry.ciphertext === null;
      if (wasNeverTransmitted || message.state === 'failed') return deleteLocally(messageId);
      await enqueueUpdate(message, { type: 'delete', messageId });
    },
    async retryMessage(messageId) {
      const message = getMessageRow(context, messageId);
      assertCanSendTo(message.conversationId);
      if (message.failureCode !== null) await queue.requeue(message);
    },
    setReaction: async (messageId, emoji) =>
      enqueueUpdate(getMessageRow(context, messageId), { type: 'reaction', messageId, emoji }),
    async castVote(messageId, optionIndexes) {
      const message = getMessageRow(context, messageId);
      assertApplicable(
        message.content.kind === 'poll' && isValidVote(message.content, optionIndexes),
        'castVote',
        message,
      );
      await enqueueUpdate(message, { type: 'vote', messageId, optionIndexes });
    },
  };
}
