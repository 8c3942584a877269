import { eq, inArray } from 'drizzle-orm';

import { encodeBase64 } from '../../crypto/encoding';
import type { SignedDevice } from '../../crypto/identity';
import { outbox } from '../../database/schema';
import type { MessagingContext } from '../context';
import { markSenderKeyLost } from '../keys/groupKeys';
import { fetchRecipientDevice } from '../keys/identities';
import { encodeMessageContext } from '../payloads';
import { resendPreferences } from '../preferences/preferenceSync';
import type { Secrets } from '../Secrets';
import { findContact } from '../store/contacts';
import { getConversationRow } from '../store/conversations';
import { findMember } from '../store/members';
import { sendEnvelopes } from './envelopes';
import { findOutboxEntry, getHeader, getPlaintext, type OutboxEntry } from './outboxEntries';
import { sendRetryRequest } from './retryRequests';

const MAX_RESEND_COUNT = 3;
const MIN_ENVELOPE_REQUEST_INTERVAL_MS = 10_000;

/** True when the device's user was a recipient of the entry, and still is under the same key. */
function isEntitled(context: MessagingContext, entry: OutboxEntry, device: SignedDevice): boolean {
  if (entry.sequence === null) return false;
  if (device.userId === context.userId) return true;
  const { peerId } = getConversationRow(context, entry.conversationId);
  if (peerId) {
    return (
      peerId === device.userId &&
      entry.peerKeyHash === device.keyHash &&
      !findContact(context, peerId)?.isBlocked
    );
  }
  const member = findMember(context, entry.conversationId, device.userId);
  return member?.keyHash === device.keyHash && member.keySequence < entry.sequence;
}

async function resendMessage(
  context: MessagingContext,
  device: SignedDevice,
  id: string,
): Promise<void> {
  const entry = findOutboxEntry(context, id);
  if (!entry || !isEntitled(context, entry, device)) return;
  const { resentDeviceIds, sequence } = entry;
  if (resentDeviceIds.filter((deviceId) => deviceId === device.deviceId).length >= MAX_RESEND_COUNT)
    return;
  const messageContext = encodeBase64(encodeMessageContext(getHeader(context, entry)));
  await sendEnvelopes(context, [device], {
    type: 'resend',
    messageId: id,
    context: messageContext,
    sequence,
    ...getPlaintext(context, entry),
  });
  context.sql
    .update(outbox)
    .set({ resentDeviceIds: [...resentDeviceIds, device.deviceId] })
    .where(eq(outbox.id, id))
    .run();
}

/** Recovers from a ciphertext that its recipient could not decrypt. */
export class SessionRepair {
  private readonly lastRequestTimes = new Map<string, number>();

  constructor(
    private readonly context: MessagingContext,
    private readonly secrets: Secrets,
    private readonly catchUp: (conversationId: string) => Promise<void>,
  ) {}

  /** Rate-limited, because the undecryptable envelope may itself be a retry request. */
  requestEnvelope({ userId, deviceId }: SignedDevice, envelopeId: string): void {
    if (Date.now() - (this.lastRequestTimes.get(deviceId) ?? 0) < MIN_ENVELOPE_REQUEST_INTERVAL_MS)
      return;
    this.lastRequestTimes.set(deviceId, Date.now());
    this.context.jobs.schedule(`envelopeRequest:${deviceId}`, () =>
      sendRetryRequest(this.context, userId, deviceId, [envelopeId]),
    );
  }

  answerRetryRequest(requester: SignedDevice, ids: string[]): void {
    const { crypto, jobs } = this.context;
    jobs.schedule(`resend:${crypto.createUuid()}`, () => this.resendAll(requester, ids));
  }

  private async resendAll(requester: SignedDevice, ids: string[]): Promise<void> {
    const { context } = this;
    const device = await fetchRecipientDevice(context, requester.userId, requester.deviceId);
    if (!device) return;
    if (device.userId === context.userId) resendPreferences(context);
    const conversations = context.sql
      .selectDistinct({ id: outbox.conversationId })
      .from(outbox)
      .where(inArray(outbox.id, ids))
      .all();
    for (const { id } of conversations) {
      // The requester may have been removed while this device was offline.
      await this.catchUp(id);
      markSenderKeyLost(context, id, device);
    }
    for (const id of ids) {
      await resendMessage(context, device, id);
      await this.secrets.resendSecret(device, id);
    }
  }
}
