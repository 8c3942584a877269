import { and, count, eq, gt, inArray, isNotNull, ne, or } from 'drizzle-orm';

import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import type { Schemas } from '../../api';
import { members, messages, pendingReceipts } from '../../database/schema';
import type { MessagingContext } from '../context';
import { DELIVERY_RETENTION_MS } from '../store/expiry';
import { deleteMessage, findMessage, updateMessage } from '../store/messages';
import { markEntrySent } from './outboxEntries';

const BATCH_SIZE = 1000;
const MIN_DELAY_MS = 500;
const JITTER_MS_PER_MEMBER = 30;
const STATE_RANKS = { queued: 0, failed: 0, sent: 1, delivered: 2, read: 3 };

type ReceiptState = Schemas['ReceiptRequest']['state'];

async function sendReceipts(
  { sql, realtime, jobs }: MessagingContext,
  conversationId: string,
): Promise<void> {
  for (const state of ['delivered', 'read'] as const) {
    const isPending = and(
      eq(pendingReceipts.conversationId, conversationId),
      eq(pendingReceipts.state, state),
    );
    const rows = sql.select().from(pendingReceipts).where(isPending).all();
    for (const sequences of splitIntoBatches(
      rows.map(({ sequence }) => sequence),
      BATCH_SIZE,
    )) {
      await jobs.waitUnlessStopped(
        realtime.request('message.ack', { conversation_id: conversationId, state, sequences }),
      );
      sql
        .delete(pendingReceipts)
        .where(and(isPending, inArray(pendingReceipts.sequence, sequences)))
        .run();
    }
  }
}

/** The delay batches receipts, and spreads those of a large group over up to 30 seconds. */
export function getReceiptDelayMs(memberCount: number): number {
  return MIN_DELAY_MS + Math.random() * JITTER_MS_PER_MEMBER * memberCount;
}

function scheduleReceipts(context: MessagingContext, conversationId: string): void {
  const group = context.sql
    .select({ size: count() })
    .from(members)
    .where(eq(members.conversationId, conversationId))
    .get();
  const delayMs = getReceiptDelayMs(group?.size ?? 0);
  context.jobs.schedule(
    `receipts:${conversationId}`,
    () => sendReceipts(context, conversationId),
    delayMs,
  );
}

export function scheduleAllReceipts(context: MessagingContext): void {
  const rows = context.sql
    .selectDistinct({ id: pendingReceipts.conversationId })
    .from(pendingReceipts)
    .all();
  for (const { id } of rows) scheduleReceipts(context, id);
}

export function queueReceipt(
  context: MessagingContext,
  conversationId: string,
  sequence: number,
  state: ReceiptState,
): void {
  context.sql
    .insert(pendingReceipts)
    .values({ conversationId, sequence, state })
    .onConflictDoUpdate({
      target: [pendingReceipts.conversationId, pendingReceipts.sequence],
      set: { state },
    })
    .run();
  context.transactions.runBeforeCommit(`receipts:${conversationId}`, () =>
    scheduleReceipts(context, conversationId),
  );
}

/** Advances an own message's state. The first read starts its timer. Call it in a transaction. */
export function applyMessageStatus(
  context: MessagingContext,
  status: Schemas['MessageStatus'],
): void {
  const { id, state } = status;
  markEntrySent(context, id, status.sequence, Date.parse(status.sent_at));
  if (state === 'sent') return;
  const message = findMessage(context, id);
  if (message?.senderId !== context.userId || STATE_RANKS[state] <= STATE_RANKS[message.state])
    return;
  const { disappearSeconds } = message;
  const expiresAt =
    state === 'read' && disappearSeconds
      ? Date.now() + (disappearSeconds - Math.max(0, status.seconds_since_read ?? 0)) * 1000
      : null;
  updateMessage(context, message, { state, expiresAt });
}

/** Fetches the receipts that arrived while this device was disconnected. */
export async function refreshMessageStatuses(context: MessagingContext): Promise<void> {
  const { api, jobs, sql, transactions, userId } = context;
  const unreadMessages = sql
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, userId),
        inArray(messages.state, ['sent', 'delivered']),
        ne(messages.kind, 'system'),
        or(
          gt(messages.sentAt, Date.now() - DELIVERY_RETENTION_MS),
          isNotNull(messages.disappearSeconds),
        ),
      ),
    )
    .all();
  for (const ids of splitIntoBatches(
    unreadMessages.map(({ id }) => id),
    BATCH_SIZE,
  )) {
    const statuses = await jobs.waitUnlessStopped(api.messaging.lookUpMessageStatuses(ids));
    const storedIds = new Set(statuses.map(({ id }) => id));
    transactions.run(() => {
      for (const status of statuses) applyMessageStatus(context, status);
      // The server deletes a message only after it has expired for its recipients.
      for (const message of ids
        .filter((id) => !storedIds.has(id))
        .map((id) => findMessage(context, id))) {
        if (message?.disappearSeconds) deleteMessage(context, message);
      }
    });
  }
}
