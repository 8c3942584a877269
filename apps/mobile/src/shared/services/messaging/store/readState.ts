import { and, eq, lte, sql as rawSql } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { messages } from '../../database/schema';
import type { MessagingContext } from '../context';
import { findConversation, refreshSummary, updateConversationSilently } from './conversations';
import { dismissMessages, type MessageRow } from './messages';

/** Marks the unread messages up to `lastPosition` as read, starts their timers and returns them. */
export function markMessagesRead(
  context: MessagingContext,
  conversationId: string,
  lastPosition: number,
  readAt: number,
): Pick<MessageRow, 'id' | 'position' | 'kind'>[] {
  const rows = context.sql
    .update(messages)
    .set({
      isUnread: false,
      state: 'read',
      expiresAt: rawSql`${readAt} + ${messages.disappearSeconds} * 1000`,
    })
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.isUnread, true),
        lte(messages.position, lastPosition),
      ),
    )
    .returning({ id: messages.id, position: messages.position, kind: messages.kind })
    .all();
  if (rows.length === 0) return rows;
  const ids = rows.map(({ id }) => id);
  for (const id of ids) context.transactions.notify(`message:${id}`);
  dismissMessages(context, ids);
  refreshSummary(context, conversationId);
  return rows;
}

/** Applies how far this user has read on their other devices. */
export function applyReadCursor(
  context: MessagingContext,
  status: Schemas['ConversationStatus'],
): void {
  const conversation = findConversation(context, status.id);
  if (!conversation || status.read_sequence <= conversation.readSequence) return;
  const readAt = Date.now() - (status.seconds_since_read ?? 0) * 1000;
  context.transactions.run(() => {
    updateConversationSilently(context, status.id, { readSequence: status.read_sequence, readAt });
    markMessagesRead(context, status.id, status.read_sequence, readAt);
  });
}
