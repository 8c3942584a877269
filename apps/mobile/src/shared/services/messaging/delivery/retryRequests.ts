import { inArray, lt, sql as rawSql } from 'drizzle-orm';

import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import { pendingRetries } from '../../database/schema';
import type { MessagingContext } from '../context';
import { fetchRecipientDevice } from '../keys/identities';
import { startSessions } from '../keys/sessions';
import { MAX_RETRY_BATCH_SIZE } from '../payloads';
import { sendEnvelopes } from './envelopes';

const HOUR_MS = 60 * 60 * 1000;
/** The time since the previous request after which a message is requested again. */
const REQUEST_DELAYS_MS = [0, HOUR_MS, 24 * HOUR_MS];
const BATCH_DELAY_MS = 1000;

/** The request starts a new session, which also replaces a broken one on the other device. */
export async function sendRetryRequest(
  context: MessagingContext,
  userId: string,
  deviceId: string,
  ids: string[],
): Promise<void> {
  const device = await fetchRecipientDevice(context, userId, deviceId);
  if (!device) return;
  await startSessions(context, [device]);
  for (const batch of splitIntoBatches(ids, MAX_RETRY_BATCH_SIZE)) {
    await sendEnvelopes(context, [device], { type: 'retryRequest', ids: batch });
  }
}

async function sendDueRetryRequests(context: MessagingContext): Promise<void> {
  const { sql } = context;
  let headers = sql
    .select()
    .from(pendingRetries)
    .where(lt(pendingRetries.requestCount, REQUEST_DELAYS_MS.length))
    .orderBy(pendingRetries.sequence)
    .all()
    .filter(
      ({ requestCount, requestedAt }) =>
        Date.now() - requestedAt >= (REQUEST_DELAYS_MS[requestCount] ?? Infinity),
    )
    .map(({ header }) => header);
  while (headers[0]) {
    const { senderId, senderDeviceId } = headers[0];
    const ids = headers
      .filter((header) => header.senderDeviceId === senderDeviceId)
      .map(({ id }) => id);
    await sendRetryRequest(context, senderId, senderDeviceId, ids);
    for (const batch of splitIntoBatches(ids, MAX_RETRY_BATCH_SIZE)) {
      sql
        .update(pendingRetries)
        .set({ requestCount: rawSql`${pendingRetries.requestCount} + 1`, requestedAt: Date.now() })
        .where(inArray(pendingRetries.messageId, batch))
        .run();
    }
    headers = headers.filter((header) => header.senderDeviceId !== senderDeviceId);
  }
}

export function scheduleRetryRequests(context: MessagingContext): void {
  context.jobs.schedule('retryRequests', () => sendDueRetryRequests(context), BATCH_DELAY_MS);
}
