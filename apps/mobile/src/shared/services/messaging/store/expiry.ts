import { lt, lte } from 'drizzle-orm';

import { messages, outbox, pendingRetries, receivedEnvelopes } from '../../database/schema';
import type { MessagingContext } from '../context';
import { truncateWriteAheadLog } from './history';
import { deleteMessage } from './messages';

export const SWEEP_INTERVAL_MS = 2000;
/** How long a sender can answer a retry request, and how long it asks for a missing receipt. */
export const DELIVERY_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function deleteExpiredMessages(context: MessagingContext): void {
  const { sql, transactions } = context;
  const expiredMessages = sql
    .select()
    .from(messages)
    .where(lte(messages.expiresAt, Date.now()))
    .all();
  if (expiredMessages.length === 0) return;
  transactions.run(() => expiredMessages.forEach((message) => deleteMessage(context, message)));
  truncateWriteAheadLog(context);
}

export function deleteOldDeliveryRecords({ sql, transactions }: MessagingContext): void {
  const cutoff = Date.now() - DELIVERY_RETENTION_MS;
  transactions.run(() => {
    sql.delete(outbox).where(lt(outbox.acknowledgedAt, cutoff)).run();
    sql.delete(pendingRetries).where(lt(pendingRetries.storedAt, cutoff)).run();
    sql.delete(receivedEnvelopes).where(lt(receivedEnvelopes.receivedAt, cutoff)).run();
  });
}
