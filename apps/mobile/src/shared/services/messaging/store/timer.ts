/** A conversation's row holds only a timer change that the server has accepted. */

import { and, desc, eq, sql as rawSql } from 'drizzle-orm';

import { messages } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { getConversationRow, updateConversation, type ConversationRow } from './conversations';
import { PENDING_POSITION } from './messages';

const selectQueuedNotice = defineQuery((sql) =>
  sql
    .select({ content: messages.content })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, rawSql.placeholder('id')),
        eq(messages.position, PENDING_POSITION),
        eq(messages.kind, 'system'),
      ),
    )
    .orderBy(desc(messages.rowId))
    .limit(1),
);

/** The timer of the next message. An own change counts while it is queued, and not once refused. */
export function getDisappearSeconds(
  { sql }: MessagingContext,
  conversation: ConversationRow,
): number | null {
  const content = selectQueuedNotice(sql).get({ id: conversation.id })?.content;
  return content?.kind === 'system' && content.notice.type === 'timerChanged'
    ? content.notice.disappearSeconds
    : conversation.disappearSeconds;
}

/** Of two changes, the one with the higher sequence wins. */
export function applyTimer(
  context: MessagingContext,
  conversationId: string,
  sequence: number,
  disappearSeconds: number | null,
): void {
  if (sequence < getConversationRow(context, conversationId).timerSequence) return;
  updateConversation(context, conversationId, { disappearSeconds, timerSequence: sequence });
}
