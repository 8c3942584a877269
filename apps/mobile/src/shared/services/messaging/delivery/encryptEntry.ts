import { encryptDirectMessage } from '../../crypto/directMessage';
import type { SignedDevice } from '../../crypto/identity';
import { ApiError } from '../../api/ApiError';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import { distributeSenderKey, encryptForGroup } from '../keys/groupKeys';
import {
  ensureIdentities,
  getCurrentIdentities,
  listRecipientDevices,
  requireIdentity,
  type Identity,
} from '../keys/identities';
import { encryptToDevice, listDevicesWithoutSession, startSessions } from '../keys/sessions';
import { encodeJson, encodeMessageContext } from '../payloads';
import { assertKeyAccepted } from '../store/contacts';
import type { ConversationRow } from '../store/conversations';
import { getHeader, getPlaintext, updateOutboxEntry, type OutboxEntry } from './outboxEntries';

function listDevices(context: MessagingContext, identities: Iterable<Identity>): SignedDevice[] {
  return [...identities].flatMap((identity) => listRecipientDevices(context, identity));
}

/** Fetches and distributes the keys that `encryptEntry` needs. */
export async function prepareRecipients(
  context: MessagingContext,
  { id, peerId }: ConversationRow,
): Promise<void> {
  if (!peerId) return distributeSenderKey(context, id);
  const userIds = [peerId, context.userId];
  const current = await ensureIdentities(context, userIds);
  const devices = listDevices(
    context,
    userIds.map((userId) => requireIdentity(context, current, userId)),
  );
  const [untrustedDevice] = await startSessions(
    context,
    listDevicesWithoutSession(context, devices),
  );
  if (untrustedDevice) {
    throw new MessagingError(
      'untrusted_keys',
      `The prekeys of device ${untrustedDevice.deviceId} do not verify`,
    );
  }
  const [revokedDevice] = listDevicesWithoutSession(context, devices);
  if (revokedDevice) {
    const message = `The server has no prekeys for device ${revokedDevice.deviceId}`;
    throw new ApiError({ code: 'stale_recipients', status: 409, message });
  }
}

/**
 * Commits the ratchet state together with the ciphertext, which a resend reuses while the
 * recipients stay the same. Returns null when `prepareRecipients` has to run first.
 */
export function encryptEntry(
  context: MessagingContext,
  conversation: ConversationRow,
  entry: OutboxEntry,
): Uint8Array | null {
  const { peerId, recipientEpoch } = conversation;
  if (peerId) assertKeyAccepted(context, peerId);
  if (entry.ciphertext && entry.recipientEpoch === recipientEpoch) return entry.ciphertext;
  const messageContext = encodeMessageContext(getHeader(context, entry));
  const plaintext = encodeJson(getPlaintext(context, entry));

  function encryptForPair(identities: Map<string, Identity>): Uint8Array | null {
    const devices = listDevices(context, identities.values());
    if (identities.size < 2 || listDevicesWithoutSession(context, devices).length > 0) return null;
    return encryptDirectMessage(
      context.crypto,
      devices,
      messageContext,
      plaintext,
      (device, keyContext, key) => encryptToDevice(context, device, keyContext, key),
    );
  }

  return context.transactions.run(() => {
    const identities = peerId ? getCurrentIdentities(context, [peerId, context.userId]) : null;
    const ciphertext = identities
      ? encryptForPair(identities)
      : encryptForGroup(context, conversation, messageContext, plaintext);
    const peerKeyHash = peerId && identities?.get(peerId)?.keyHash;
    if (ciphertext)
      updateOutboxEntry(context, entry.id, { ciphertext, recipientEpoch, peerKeyHash });
    return ciphertext;
  });
}
