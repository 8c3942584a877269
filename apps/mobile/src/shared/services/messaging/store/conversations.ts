import { and, count, desc, eq, inArray, sql as rawSql } from 'drizzle-orm';

import { conversations, messages } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';

export type ConversationRow = typeof conversations.$inferSelect;

const selectConversation = defineQuery((sql) =>
  sql
    .select()
    .from(conversations)
    .where(eq(conversations.id, rawSql.placeholder('id'))),
);

export function findConversation(
  { sql }: MessagingContext,
  id: string,
): ConversationRow | undefined {
  return selectConversation(sql).get({ id });
}

export function getConversationRow(context: MessagingContext, id: string): ConversationRow {
  const conversation = findConversation(context, id);
  if (!conversation)
    throw new MessagingError('conversation_not_found', `No conversation has id ${id}`);
  return conversation;
}

/** Returns false, and changes nothing, when a conversation with the same id exists. */
export function insertConversation(
  { sql }: MessagingContext,
  row: typeof conversations.$inferInsert,
): boolean {
  return sql.insert(conversations).values(row).onConflictDoNothing().returning().all().length > 0;
}

/** For fields that no query shows. */
export function updateConversationSilently(
  { sql }: MessagingContext,
  id: string,
  changes: Partial<ConversationRow>,
): void {
  sql.update(conversations).set(changes).where(eq(conversations.id, id)).run();
}

export function updateConversation(
  context: MessagingContext,
  id: string,
  changes: Partial<ConversationRow>,
): void {
  updateConversationSilently(context, id, changes);
  context.transactions.notify(`conversation:${id}`, 'conversationList');
}

/** Makes the next send check its recipients and encrypt again. Without `ids`, in every conversation. */
export function invalidateRecipients({ sql }: MessagingContext, ids?: string[]): void {
  if (ids?.length === 0) return;
  sql
    .update(conversations)
    .set({ recipientEpoch: rawSql`${conversations.recipientEpoch} + 1` })
    .where(ids && inArray(conversations.id, ids))
    .run();
}

/** The server computes the same sum, so a difference shows that an event was missed. */
export function getChangeCount({ sql }: MessagingContext): number {
  const total = rawSql<number>`total(${conversations.cursor} + ${conversations.recipientVersion})`;
  return sql.select({ total }).from(conversations).get()?.total ?? 0;
}

function writeSummary(context: MessagingContext, id: string): void {
  const { sql } = context;
  const isInConversation = eq(messages.conversationId, id);
  const lastMessage = sql
    .select({ id: messages.id, sentAt: messages.sentAt })
    .from(messages)
    .where(isInConversation)
    .orderBy(desc(messages.position), desc(messages.rowId))
    .limit(1)
    .get();
  const unread = sql
    .select({ count: count() })
    .from(messages)
    .where(and(isInConversation, eq(messages.isUnread, true)))
    .get();
  updateConversation(context, id, {
    unreadCount: unread?.count,
    lastMessageId: lastMessage?.id ?? null,
    ...(lastMessage && { lastActivityAt: lastMessage.sentAt, isListed: true }),
  });
}

/** Recomputes the last message and unread count, which the Chats list reads without a scan. */
export function refreshSummary(context: MessagingContext, id: string): void {
  context.transactions.runBeforeCommit(`summary:${id}`, () => writeSummary(context, id));
}
