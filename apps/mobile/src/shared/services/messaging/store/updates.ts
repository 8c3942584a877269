/** Changes to an earlier message. Of two changes, the higher position wins. */

import { and, eq, isNull, lte, ne } from 'drizzle-orm';

import { messageUpdates, outbox } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { MessageHeader, UpdatePayload } from '../payloads';
import {
  findMessage,
  releaseContent,
  replaceContent,
  updateMessage,
  type MessageRow,
} from './messages';

export interface UpdateOrigin extends Pick<MessageHeader, 'id' | 'conversationId' | 'senderId'> {
  position: number;
}

/** The outbox ids of a message's unacknowledged updates that no later update has superseded. */
export function listUnsentUpdateIds({ sql }: MessagingContext, messageId: string): string[] {
  return sql
    .select({ id: outbox.id, payload: outbox.payload, appliedId: messageUpdates.updateId })
    .from(outbox)
    .leftJoin(
      messageUpdates,
      and(eq(messageUpdates.messageId, messageId), eq(messageUpdates.updateId, outbox.id)),
    )
    .where(and(eq(outbox.subjectId, messageId), isNull(outbox.sequence)))
    .all()
    .filter(({ payload, appliedId }) => appliedId !== null || payload.type === 'delete')
    .map(({ id }) => id);
}

/** Clears the `failureCode` of refused updates once they are all sent or superseded. */
export function clearResolvedFailure(context: MessagingContext, target: MessageRow): void {
  if (target.failureCode === null || target.state === 'failed') return;
  if (listUnsentUpdateIds(context, target.id).length === 0)
    updateMessage(context, target, { failureCode: null });
}

function applyDeletion(context: MessagingContext, origin: UpdateOrigin, target: MessageRow): void {
  const { sql } = context;
  releaseContent(context, target);
  sql.delete(messageUpdates).where(eq(messageUpdates.messageId, target.id)).run();
  sql
    .delete(outbox)
    .where(and(eq(outbox.subjectId, target.id), ne(outbox.id, origin.id)))
    .run();
  replaceContent(
    context,
    target,
    { kind: 'deleted' },
    { replyToId: null, isEdited: false, isForwarded: false },
  );
  clearResolvedFailure(context, target);
}

/** Also called when a resend fills a gap, because the edit may have arrived first. */
export function applyStoredEdit(context: MessagingContext, messageId: string): void {
  const target = findMessage(context, messageId);
  const text = context.sql
    .select()
    .from(messageUpdates)
    .where(and(eq(messageUpdates.messageId, messageId), eq(messageUpdates.type, 'edit')))
    .get()?.text;
  if (!target || typeof text !== 'string') return;
  const { content } = target;
  if (content.kind === 'text')
    replaceContent(context, target, { ...content, text }, { isEdited: true });
  if (content.kind === 'file')
    replaceContent(context, target, { ...content, caption: text }, { isEdited: true });
}

/** Ignores an update whose target is gone or elsewhere, and another user's edit or deletion. */
export function applyUpdate(
  context: MessagingContext,
  origin: UpdateOrigin,
  payload: UpdatePayload,
): void {
  const target = findMessage(context, payload.messageId);
  if (target?.conversationId !== origin.conversationId) return;
  if (target.kind === 'system' || target.kind === 'deleted') return;
  const isForAuthor = payload.type === 'edit' || payload.type === 'delete';
  if (isForAuthor && target.senderId !== origin.senderId) return;
  if (payload.type === 'delete') return applyDeletion(context, origin, target);

  const fields = {
    updateId: origin.id,
    position: origin.position,
    ...(payload.type === 'reaction' && { text: payload.emoji }),
    ...(payload.type === 'edit' && { text: payload.text }),
    ...(payload.type === 'vote' && { optionIndexes: payload.optionIndexes }),
  };
  context.sql
    .insert(messageUpdates)
    .values({ messageId: target.id, userId: origin.senderId, type: payload.type, ...fields })
    .onConflictDoUpdate({
      target: [messageUpdates.messageId, messageUpdates.userId, messageUpdates.type],
      set: fields,
      setWhere: lte(messageUpdates.position, origin.position),
    })
    .run();
  if (payload.type === 'edit') applyStoredEdit(context, target.id);
  if (origin.senderId === context.userId) clearResolvedFailure(context, target);
  context.transactions.notify(`message:${target.id}`);
}

/** The payloads that reproduce this user's deletion, or their edit, reaction and vote. */
export function listOwnUpdates(
  { sql, userId }: MessagingContext,
  { id: messageId, kind, senderId }: MessageRow,
): UpdatePayload[] {
  if (kind === 'deleted' && senderId === userId) return [{ type: 'delete', messageId }];
  return sql
    .select()
    .from(messageUpdates)
    .where(and(eq(messageUpdates.messageId, messageId), eq(messageUpdates.userId, userId)))
    .all()
    .map(({ type, text, optionIndexes }) => {
      if (type === 'reaction') return { type, messageId, emoji: text };
      if (type === 'edit') return { type, messageId, text: text ?? '' };
      return { type, messageId, optionIndexes: optionIndexes ?? [] };
    });
}
