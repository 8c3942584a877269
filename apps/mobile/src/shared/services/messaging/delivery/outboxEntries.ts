import { and, eq, sql as rawSql } from 'drizzle-orm';

import { messageUpdates, outbox } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import {
  getHeaderKind,
  type MessageHeader,
  type MessagePayload,
  type MessagePlaintext,
} from '../payloads';
import { getConversationRow } from '../store/conversations';
import { getMessageRow, insertMessage, PENDING_POSITION, updateMessage } from '../store/messages';
import { applyTimer, getDisappearSeconds } from '../store/timer';
import { applyUpdate, clearResolvedFailure, listUnsentUpdateIds } from '../store/updates';
import { getMessageFields } from './messageFields';

export type OutboxEntry = typeof outbox.$inferSelect;

const selectEntry = defineQuery((sql) =>
  sql
    .select()
    .from(outbox)
    .where(eq(outbox.id, rawSql.placeholder('id'))),
);

export function findOutboxEntry({ sql }: MessagingContext, id: string): OutboxEntry | undefined {
  return selectEntry(sql).get({ id });
}

export function updateOutboxEntry(
  { sql }: MessagingContext,
  id: string,
  changes: Partial<OutboxEntry>,
): void {
  sql.update(outbox).set(changes).where(eq(outbox.id, id)).run();
}

export function getHeader(
  { userId, deviceId }: MessagingContext,
  entry: OutboxEntry,
): MessageHeader {
  const { id, conversationId, disappearSeconds, payload } = entry;
  return {
    id,
    conversationId,
    senderId: userId,
    senderDeviceId: deviceId,
    kind: getHeaderKind(payload),
    disappearSeconds,
  };
}

export function getPlaintext(
  context: MessagingContext,
  { payload, subjectId }: OutboxEntry,
): MessagePlaintext {
  return { payload, sentAt: getMessageRow(context, subjectId).sentAt };
}

/** Applies `payload` to the local history and stores it for sending. Call it in a transaction. */
export function createOutboxEntry(
  context: MessagingContext,
  id: string,
  conversationId: string,
  payload: MessagePayload,
): void {
  const conversation = getConversationRow(context, conversationId);
  const origin = { id, conversationId, senderId: context.userId, position: PENDING_POSITION };
  let disappearSeconds = getDisappearSeconds(context, conversation);
  if ('messageId' in payload) {
    // An edit contains the text, so an update expires on the server as its target does.
    disappearSeconds = getMessageRow(context, payload.messageId).disappearSeconds;
    applyUpdate(context, origin, payload);
  } else {
    const sentAt = Math.max(Date.now(), conversation.lastActivityAt);
    insertMessage(context, {
      ...origin,
      ...getMessageFields(payload, disappearSeconds),
      sentAt,
      state: 'queued',
    });
  }
  if (payload.type === 'timer') disappearSeconds = payload.disappearSeconds;
  const subjectId = 'messageId' in payload ? payload.messageId : id;
  context.sql
    .insert(outbox)
    .values({ id, conversationId, subjectId, disappearSeconds, payload })
    .run();
}

/** Replaces `PENDING_POSITION`, so that later changes by other devices can win again. */
function setUpdatePosition(
  { sql }: MessagingContext,
  { id, subjectId }: OutboxEntry,
  position: number,
): void {
  if (id === subjectId) return;
  const isThisUpdate = and(
    eq(messageUpdates.messageId, subjectId),
    eq(messageUpdates.updateId, id),
  );
  sql.update(messageUpdates).set({ position }).where(isThisUpdate).run();
}

/** Does nothing when the entry is gone or already acknowledged. Call it in a transaction. */
export function markEntrySent(
  context: MessagingContext,
  id: string,
  sequence: number,
  storedAt: number,
): void {
  const entry = findOutboxEntry(context, id);
  if (entry?.sequence !== null) return;
  updateOutboxEntry(context, id, { sequence, acknowledgedAt: Date.now(), ciphertext: null });
  setUpdatePosition(context, entry, sequence);
  if (entry.payload.type === 'timer')
    applyTimer(context, entry.conversationId, sequence, entry.payload.disappearSeconds);
  const message = getMessageRow(context, entry.subjectId);
  // A deletion replaces the entry of its target, which may not have been acknowledged yet.
  const isReplacement = entry.payload.type === 'delete' && message.state === 'queued';
  if (id !== message.id && !isReplacement) return clearResolvedFailure(context, message);
  const sentAt = Math.min(message.sentAt, storedAt);
  updateMessage(context, message, {
    state: 'sent',
    failureCode: null,
    sequence,
    position: sequence,
    sentAt,
  });
}

/** A refused update sets its target's `failureCode` and leaves the target's `state` unchanged. */
export function markEntryFailed(context: MessagingContext, id: string, failureCode: string): void {
  const entry = findOutboxEntry(context, id);
  if (entry?.sequence !== null) return;
  const position = getConversationRow(context, entry.conversationId).cursor;
  context.transactions.run(() => {
    setUpdatePosition(context, entry, position);
    if (id === entry.subjectId)
      updateMessage(context, entry, { state: 'failed', failureCode, position });
    else if (listUnsentUpdateIds(context, entry.subjectId).includes(id))
      updateMessage(context, getMessageRow(context, entry.subjectId), { failureCode });
  });
}
