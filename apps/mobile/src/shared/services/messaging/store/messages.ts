import { eq, getTableColumns, sql as rawSql } from 'drizzle-orm';

import { messages, pendingRetries } from '../../database/schema';
import { createPlaceholders, defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import type { MessageContent, SystemNotice } from '../models';
import { refreshSummary } from './conversations';
import { getSearchText } from './searchText';

/** Sorts unsent messages and updates after every sequence that the server assigns. */
export const PENDING_POSITION = Number.MAX_SAFE_INTEGER;

export type MessageRow = typeof messages.$inferSelect;
export type NewMessage = Omit<typeof messages.$inferInsert, 'rowId' | 'kind' | 'searchText'>;

const selectMessage = defineQuery((sql) =>
  sql
    .select()
    .from(messages)
    .where(eq(messages.id, rawSql.placeholder('id'))),
);

export function findMessage({ sql }: MessagingContext, id: string): MessageRow | undefined {
  return selectMessage(sql).get({ id });
}

export function getMessageRow(context: MessagingContext, id: string): MessageRow {
  const message = findMessage(context, id);
  if (!message) throw new MessagingError('message_not_found', `No message has id ${id}`);
  return message;
}

function notifyListChange(context: MessagingContext, conversationId: string): void {
  context.transactions.notify(`messageList:${conversationId}`);
  refreshSummary(context, conversationId);
}

function notifyReplies({ sql, transactions }: MessagingContext, id: string): void {
  const replies = sql
    .select({ id: messages.id })
    .from(messages)
    .where(eq(messages.replyToId, id))
    .all();
  for (const reply of replies) transactions.notify(`message:${reply.id}`);
}

const COLUMNS = getTableColumns(messages);
const DEFAULT_ROW = Object.fromEntries(
  Object.entries(COLUMNS).map(([name, column]) => [name, column.default ?? null]),
);

const insertRow = defineQuery((sql) =>
  sql.insert(messages).values(createPlaceholders(COLUMNS)).onConflictDoNothing(),
);

/** Does nothing when a message with the same id exists. */
export function insertMessage(context: MessagingContext, message: NewMessage): void {
  const { content } = message;
  insertRow(context.sql).run({
    ...DEFAULT_ROW,
    ...message,
    kind: content.kind,
    searchText: getSearchText(content),
  });
  context.transactions.notify(`message:${message.id}`);
  notifyListChange(context, message.conversationId);
}

export function insertNotice(
  context: MessagingContext,
  message: Pick<NewMessage, 'id' | 'conversationId' | 'senderId' | 'position' | 'sentAt'>,
  notice: SystemNotice,
): void {
  insertMessage(context, { ...message, state: 'read', content: { kind: 'system', notice } });
}

export function updateMessage(
  context: MessagingContext,
  { id, conversationId }: Pick<MessageRow, 'id' | 'conversationId'>,
  changes: Partial<MessageRow>,
): void {
  context.sql.update(messages).set(changes).where(eq(messages.id, id)).run();
  context.transactions.notify(`message:${id}`, `conversation:${conversationId}`);
  if ('position' in changes || 'kind' in changes) notifyListChange(context, conversationId);
}

export function replaceContent(
  context: MessagingContext,
  message: MessageRow,
  content: MessageContent,
  changes: Partial<MessageRow> = {},
): void {
  updateMessage(context, message, {
    ...changes,
    content,
    kind: content.kind,
    searchText: getSearchText(content),
  });
  notifyReplies(context, message.id);
}

export function dismissMessages({ transactions, events }: MessagingContext, ids: string[]): void {
  transactions.runAfterCommit(() => events.emit('messagesDismissed', ids));
}

/** Removes what a message's content left outside its row: file, notification and retry request. */
export function releaseContent(context: MessagingContext, { id, content }: MessageRow): void {
  if ('attachment' in content) context.attachments.delete(content.attachment.id);
  context.sql.delete(pendingRetries).where(eq(pendingRetries.messageId, id)).run();
  dismissMessages(context, [id]);
}

/** Foreign keys and triggers also delete its reactions, votes, outbox entries and search terms. */
export function deleteMessage(context: MessagingContext, message: MessageRow): void {
  context.transactions.run(() => {
    releaseContent(context, message);
    context.sql.delete(messages).where(eq(messages.id, message.id)).run();
    context.transactions.notify(`message:${message.id}`);
    notifyReplies(context, message.id);
    notifyListChange(context, message.conversationId);
  });
}
