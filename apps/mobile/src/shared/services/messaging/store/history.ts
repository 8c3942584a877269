/** The effects of archiving and deleting a conversation. */

import { and, eq, gt, inArray, lte, ne, notInArray, or, sql as rawSql } from 'drizzle-orm';

import { messages, outbox, pendingRetries } from '../../database/schema';
import type { MessagingContext } from '../context';
import { refreshSummary, updateConversation, type ConversationRow } from './conversations';
import { releaseContent } from './messages';

/** The write-ahead log holds the earlier versions of overwritten pages until it is truncated. */
export function truncateWriteAheadLog({ sql, transactions }: MessagingContext): void {
  transactions.runAfterCommit(() => sql.run(rawSql`PRAGMA wal_checkpoint(TRUNCATE)`));
}

/** The messages whose deletion for everyone is queued, and would be lost with their rows. */
export function listPendingDeletionIds(
  { sql, offlineQueue }: MessagingContext,
  conversationId: string,
): string[] {
  return sql
    .select({ subjectId: outbox.subjectId, payload: outbox.payload })
    .from(outbox)
    .where(
      and(eq(outbox.conversationId, conversationId), inArray(outbox.id, offlineQueue.listIds())),
    )
    .all()
    .filter(({ payload }) => payload.type === 'delete')
    .map(({ subjectId }) => subjectId);
}

/** Deletes the messages up to `lastPosition`, except pending deletions. Call it in a transaction. */
export function deleteHistory(
  context: MessagingContext,
  conversationId: string,
  lastPosition: number,
): void {
  const { sql, transactions } = context;
  const isDeleted = and(
    eq(messages.conversationId, conversationId),
    lte(messages.position, lastPosition),
    notInArray(messages.id, listPendingDeletionIds(context, conversationId)),
  );
  const hasFileOrNotification = or(
    inArray(messages.kind, ['file', 'voice']),
    eq(messages.isUnread, true),
  );
  const query = sql.select().from(messages).where(and(isDeleted, hasFileOrNotification));
  for (const message of query.all()) releaseContent(context, message);
  const deletedIds = sql.select({ id: messages.id }).from(messages).where(isDeleted);
  sql.delete(pendingRetries).where(inArray(pendingRetries.messageId, deletedIds)).run();
  for (const { id } of sql.delete(messages).where(isDeleted).returning({ id: messages.id }).all())
    transactions.notify(`message:${id}`);
  transactions.notify(`messageList:${conversationId}`);
  refreshSummary(context, conversationId);
  truncateWriteAheadLog(context);
}

/** Every device applies this rule itself, so the result is not sent as a preference. */
export function unarchiveIfActive(
  context: MessagingContext,
  { id, archivedSequence, isMuted }: ConversationRow,
): void {
  if (archivedSequence === null || isMuted) return;
  const laterMessage = context.sql
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, id),
        gt(messages.position, archivedSequence),
        ne(messages.senderId, context.userId),
        ne(messages.kind, 'system'),
      ),
    )
    .limit(1)
    .get();
  if (laterMessage) updateConversation(context, id, { archivedSequence: null });
}

/** Runs after receiving messages. `conversation` is its row from before they were received. */
export function reconcileHistory(context: MessagingContext, conversation: ConversationRow): void {
  const { id, cursor, deletedSequence } = conversation;
  // Another device deleted the conversation before this one had received all of its messages.
  if (deletedSequence !== null && cursor < deletedSequence)
    deleteHistory(context, id, deletedSequence);
  unarchiveIfActive(context, conversation);
}
