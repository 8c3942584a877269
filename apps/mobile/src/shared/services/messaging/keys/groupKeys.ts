/** Stores, distributes and rotates sender keys. */

import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import { KEY_BATCH_SIZE } from '../../api/keys';
import { encodeBase64 } from '../../crypto/encoding';
import { getDeviceAddress, type SignedDevice } from '../../crypto/identity';
import { ProtocolError } from '../../crypto/primitives';
import {
  decodeDistribution,
  decodeGroupMessage,
  decryptGroupMessage,
  encodeDistribution,
  encryptGroupMessage,
  generateSenderKey,
} from '../../crypto/senderKeys';
import { ownSenderKeys, senderKeyRecipients, senderKeys } from '../../database/schema';
import type { MessagingContext } from '../context';
import { sendEnvelopes } from '../delivery/envelopes';
import {
  getConversationRow,
  invalidateRecipients,
  type ConversationRow,
} from '../store/conversations';
import { listActiveMembers } from '../store/members';
import { ensureIdentities, getCurrentIdentities, listRecipientDevices } from './identities';

const MAX_KEY_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_MESSAGES_PER_KEY = 1000;

type OwnSenderKeyRow = typeof ownSenderKeys.$inferSelect;

function findUnexpiredKey(
  { sql }: MessagingContext,
  conversationId: string,
): OwnSenderKeyRow | null {
  const key = sql
    .select()
    .from(ownSenderKeys)
    .where(eq(ownSenderKeys.conversationId, conversationId))
    .get();
  if (!key || key.state.chain.index >= MAX_MESSAGES_PER_KEY) return null;
  return Math.abs(Date.now() - key.createdAt) < MAX_KEY_AGE_MS ? key : null;
}

function updateOwnKey(
  { sql }: MessagingContext,
  conversationId: string,
  changes: Partial<OwnSenderKeyRow>,
): void {
  sql
    .update(ownSenderKeys)
    .set(changes)
    .where(eq(ownSenderKeys.conversationId, conversationId))
    .run();
}

function listMemberIds(context: MessagingContext, conversationId: string): string[] {
  return listActiveMembers(context, conversationId).map(({ userId }) => userId);
}

/** The signed devices of the members whose account key is the one that the roster binds. */
function listGroupDevices(context: MessagingContext, conversationId: string): SignedDevice[] {
  const members = listActiveMembers(context, conversationId);
  const identities = getCurrentIdentities(
    context,
    members.map(({ userId }) => userId),
  );
  return members.flatMap((member) => {
    const identity = identities.get(member.userId);
    return identity?.keyHash === member.keyHash ? listRecipientDevices(context, identity) : [];
  });
}

/** Maps the address of each device that may hold the own key to whether it was delivered. */
function getKeyHolders({ sql }: MessagingContext, conversationId: string): Map<string, boolean> {
  const rows = sql
    .select()
    .from(senderKeyRecipients)
    .where(eq(senderKeyRecipients.conversationId, conversationId))
    .all();
  return new Map(rows.map(({ address, isDelivered }) => [address, isDelivered]));
}

function setDelivered(
  { sql }: MessagingContext,
  conversationId: string,
  devices: SignedDevice[],
  isDelivered: boolean,
): void {
  const { address } = senderKeyRecipients;
  sql
    .update(senderKeyRecipients)
    .set({ isDelivered })
    .where(
      and(
        eq(senderKeyRecipients.conversationId, conversationId),
        inArray(address, devices.map(getDeviceAddress)),
      ),
    )
    .run();
}

/** Replaces the key when it has expired, or when a device outside `devices` may hold it. */
function getOrRotateKey(
  context: MessagingContext,
  conversationId: string,
  devices: SignedDevice[],
): OwnSenderKeyRow {
  const { sql, crypto, transactions } = context;
  const addresses = new Set(devices.map(getDeviceAddress));
  const key = findUnexpiredKey(context, conversationId);
  if (
    key &&
    [...getKeyHolders(context, conversationId).keys()].every((address) => addresses.has(address))
  )
    return key;
  return transactions.run(() => {
    sql.delete(ownSenderKeys).where(eq(ownSenderKeys.conversationId, conversationId)).run();
    const row = { conversationId, state: generateSenderKey(crypto), createdAt: Date.now() };
    return sql.insert(ownSenderKeys).values(row).returning().get();
  });
}

/** Sends the own sender key to each recipient that lacks it. Calls for one group must not overlap. */
export async function distributeSenderKey(
  context: MessagingContext,
  conversationId: string,
): Promise<void> {
  const { recipientVersion, rosterHash } = getConversationRow(context, conversationId);
  await ensureIdentities(context, listMemberIds(context, conversationId));
  const conversation = getConversationRow(context, conversationId);
  // The members changed during the fetch. The key stays undistributed, so the caller repeats this.
  if (conversation.recipientVersion !== recipientVersion || conversation.rosterHash !== rosterHash)
    return;

  const devices = listGroupDevices(context, conversationId);
  const { state } = getOrRotateKey(context, conversationId, devices);
  const distribution = encodeBase64(encodeDistribution(context.crypto, state));
  const holders = getKeyHolders(context, conversationId);
  const recipients = devices.filter((device) => !holders.get(getDeviceAddress(device)));
  for (const batch of splitIntoBatches(recipients, KEY_BATCH_SIZE)) {
    const rows = batch.map((device) => ({
      conversationId,
      address: getDeviceAddress(device),
      isDelivered: false,
    }));
    context.sql.insert(senderKeyRecipients).values(rows).onConflictDoNothing().run();
    const envelopes = await sendEnvelopes(context, batch, {
      type: 'senderKey',
      conversationId,
      distribution,
    });
    setDelivered(
      context,
      conversationId,
      envelopes.map(({ device }) => device),
      true,
    );
  }
  updateOwnKey(context, conversationId, { distributedEpoch: conversation.recipientEpoch });
}

/** Makes the next send give the sender key to `device` again. */
export function markSenderKeyLost(
  context: MessagingContext,
  conversationId: string,
  device: SignedDevice,
): void {
  setDelivered(context, conversationId, [device], false);
  invalidateRecipients(context, [conversationId]);
}

/** Returns null until `distributeSenderKey` has run for the group's current recipients. */
export function encryptForGroup(
  context: MessagingContext,
  conversation: ConversationRow,
  messageContext: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array | null {
  const key = findUnexpiredKey(context, conversation.id);
  if (key?.distributedEpoch !== conversation.recipientEpoch) return null;
  const { senderKey, message } = encryptGroupMessage(
    context.crypto,
    key.state,
    messageContext,
    plaintext,
  );
  updateOwnKey(context, conversation.id, { state: senderKey });
  return message;
}

/** A known key is kept as it is, so that a repeated distribution cannot rewind its chain. */
export function saveSenderKey(
  { sql }: MessagingContext,
  conversationId: string,
  device: SignedDevice,
  distribution: Uint8Array,
): void {
  const state = decodeDistribution(distribution);
  const row = { conversationId, address: getDeviceAddress(device), keyId: state.chain.id, state };
  sql.insert(senderKeys).values(row).onConflictDoNothing().run();
}

function isKeyOfDevice(conversationId: string, device: SignedDevice): SQL | undefined {
  return and(
    eq(senderKeys.conversationId, conversationId),
    eq(senderKeys.address, getDeviceAddress(device)),
  );
}

export class MissingSenderKeyError extends ProtocolError {}

/** Call it in the transaction that stores the plaintext. It writes nothing when it throws. */
export function decryptFromGroup(
  { sql, crypto }: MessagingContext,
  conversationId: string,
  device: SignedDevice,
  messageContext: Uint8Array,
  ciphertext: Uint8Array,
): Uint8Array {
  const message = decodeGroupMessage(ciphertext);
  const isFromDevice = isKeyOfDevice(conversationId, device);
  const isMessageKey = and(isFromDevice, eq(senderKeys.keyId, message.keyId));
  const key = sql.select().from(senderKeys).where(isMessageKey).get();
  if (!key) throw new MissingSenderKeyError(`Sender key ${message.keyId} has not arrived`);
  const { senderKey, plaintext } = decryptGroupMessage(crypto, key.state, messageContext, message);
  // A sender never returns to an earlier key.
  if (!key.isUsed)
    sql
      .delete(senderKeys)
      .where(and(isFromDevice, eq(senderKeys.isUsed, true)))
      .run();
  sql.update(senderKeys).set({ state: senderKey, isUsed: true }).where(isMessageKey).run();
  return plaintext;
}
