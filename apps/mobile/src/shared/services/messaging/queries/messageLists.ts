import { and, asc, desc, eq, getTableColumns, sql as rawSql, type SQL } from 'drizzle-orm';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { messages } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { MessageEntry, MessageSummary, MessageWindow } from '../models';
import { findMessage } from '../store/messages';
import { buildMatchExpression } from '../store/searchText';
import type { MessagingQueries } from '../types';
import { toMessageSummary } from './messageDetails';

/** A virtual table that a custom migration creates, so it is not part of the Drizzle schema. */
const messageSearch = sqliteTable('message_search', { rowid: integer().notNull() });

function listEntries(
  { sql }: MessagingContext,
  condition: SQL | undefined,
  direction: typeof asc,
  limit: number,
): MessageEntry[] {
  const { id, senderId, kind, sentAt, position, rowId } = messages;
  return sql
    .select({ id, senderId, kind, sentAt })
    .from(messages)
    .where(condition)
    .orderBy(direction(position), direction(rowId))
    .limit(limit)
    .all();
}

export function getMessageWindow(
  context: MessagingContext,
  conversationId: string,
  {
    anchorMessageId,
    olderCount,
    newerCount = 0,
  }: Parameters<MessagingQueries['getMessageWindow']>[1],
): MessageWindow {
  const isInConversation = eq(messages.conversationId, conversationId);
  const anchor = anchorMessageId ? findMessage(context, anchorMessageId) : undefined;
  const sortKey = rawSql`(${messages.position}, ${messages.rowId})`;
  const isOlder = anchor && rawSql`${sortKey} < (${anchor.position}, ${anchor.rowId})`;
  const isAnchorOrNewer = anchor && rawSql`${sortKey} >= (${anchor.position}, ${anchor.rowId})`;
  // One extra row on each side shows whether there are more.
  const older = listEntries(context, and(isInConversation, isOlder), desc, olderCount + 1);
  const newer = anchor
    ? listEntries(context, and(isInConversation, isAnchorOrNewer), asc, newerCount + 2)
    : [];
  return {
    entries: [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount + 1)],
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount + 1,
  };
}

export function getFirstUnreadMessageId(
  context: MessagingContext,
  conversationId: string,
): string | null {
  const isUnread = and(eq(messages.conversationId, conversationId), eq(messages.isUnread, true));
  return listEntries(context, isUnread, asc, 1)[0]?.id ?? null;
}

export function searchMessages(
  context: MessagingContext,
  { text, conversationId, limit }: Parameters<MessagingQueries['searchMessages']>[0],
): MessageSummary[] {
  const expression = buildMatchExpression(text);
  if (!expression) return [];
  return (
    context.sql
      .select(getTableColumns(messages))
      .from(messageSearch)
      // SQLite keeps the order of a cross join, so it reads matches newest first and stops at `limit`.
      .crossJoin(messages)
      .where(
        and(
          rawSql`${messageSearch} MATCH ${expression}`,
          eq(messages.rowId, messageSearch.rowid),
          conversationId ? eq(messages.conversationId, conversationId) : undefined,
        ),
      )
      .orderBy(desc(messageSearch.rowid))
      .limit(limit)
      .all()
      .sort((first, second) => second.sentAt - first.sentAt)
      .map((row) => toMessageSummary(context, row))
  );
}
