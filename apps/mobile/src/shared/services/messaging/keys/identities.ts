/** Pins account keys and verifies device lists. Nothing here trusts the server. */

import { and, eq, getTableColumns, gte, inArray, notInArray, sql as rawSql } from 'drizzle-orm';

import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import type { Schemas } from '../../api';
import { KEY_BATCH_SIZE } from '../../api/keys';
import { areBytesEqual, decodeBase64 } from '../../crypto/encoding';
import {
  getDeviceListFields,
  hashAccountKey,
  verifyAccountSignature,
  type DeviceList,
  type ListedDevice,
  type SignedDevice,
} from '../../crypto/identity';
import { contacts, identities, sessions } from '../../database/schema';
import { createPlaceholders, defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import { applyStoredPreferences } from '../preferences/applyPreference';
import {
  hasAnnouncedKeys,
  listSharedConversationIds,
  saveAnnouncedIdentity,
} from '../store/contacts';
import { invalidateRecipients } from '../store/conversations';
import { recordContactKeyChange, recordMemberKeyChange } from './keyChanges';

export type Identity = typeof identities.$inferSelect;
export type VerifiedIdentity = Omit<Identity, 'formerKeyHashes'>;

const selectIdentity = defineQuery((sql) =>
  sql
    .select()
    .from(identities)
    .where(eq(identities.userId, rawSql.placeholder('userId'))),
);

export function findIdentity({ sql }: MessagingContext, userId: string): Identity | undefined {
  return selectIdentity(sql).get({ userId });
}

function toSignedDevice({ userId, keyHash }: VerifiedIdentity, device: ListedDevice): SignedDevice {
  return { userId, keyHash, deviceId: device.id, identityKey: device.identityKey };
}

/** Finds a device whose messages may be accepted. */
export function findSignedDevice(
  context: MessagingContext,
  userId: string,
  deviceId: string,
): SignedDevice | null {
  const identity = findIdentity(context, userId);
  const device = identity?.devices.find(({ id }) => id === deviceId);
  return identity && device ? toSignedDevice(identity, device) : null;
}

/** The devices to encrypt to. The server can remove one from the signed list, but never add one. */
export function listRecipientDevices(
  context: MessagingContext,
  identity: VerifiedIdentity,
): SignedDevice[] {
  return identity.devices
    .filter(
      ({ id, isRetired }) =>
        !isRetired && identity.activeDeviceIds.includes(id) && id !== context.deviceId,
    )
    .map((device) => toSignedDevice(identity, device));
}

/** Returns null when the signature is invalid, or the key or list is older than the pinned one. */
export function verifyIdentity(
  context: MessagingContext,
  remote: Schemas['Identity'],
): VerifiedIdentity | null {
  const { crypto } = context;
  const accountKey = decodeBase64(remote.account_key);
  const keyHash = hashAccountKey(crypto, accountKey);
  const list: DeviceList = {
    userId: remote.user.id,
    version: remote.version,
    devices: remote.devices.map((device) => ({
      id: device.id,
      identityKey: decodeBase64(device.identity_key),
      isRetired: device.is_retired,
    })),
  };
  const pinned = findIdentity(context, list.userId);
  const isRollback =
    pinned?.keyHash === keyHash
      ? list.version < pinned.version || remote.revision < pinned.revision
      : pinned?.formerKeyHashes.includes(keyHash);
  const signature = decodeBase64(remote.signature);
  if (
    isRollback ||
    !verifyAccountSignature(crypto, accountKey, getDeviceListFields(list), signature)
  ) {
    return null;
  }
  return {
    ...list,
    accountKey,
    keyHash,
    activeDeviceIds: remote.active_device_ids,
    revision: remote.revision,
  };
}

function deleteUnlistedSessions(
  { sql }: MessagingContext,
  pinned: Identity,
  identity: VerifiedIdentity,
): void {
  const keptIds = identity.devices
    .filter(({ id, identityKey }) =>
      pinned.devices.some(
        (device) => device.id === id && areBytesEqual(device.identityKey, identityKey),
      ),
    )
    .map(({ id }) => id);
  sql
    .delete(sessions)
    .where(and(eq(sessions.userId, identity.userId), notInArray(sessions.deviceId, keptIds)))
    .run();
}

const upsertIdentity = defineQuery((sql) => {
  const row = createPlaceholders(getTableColumns(identities));
  return sql
    .insert(identities)
    .values(row)
    .onConflictDoUpdate({ target: identities.userId, set: row });
});

function pinIdentity(context: MessagingContext, identity: VerifiedIdentity): void {
  const { userId, keyHash } = identity;
  const isOwn = userId === context.userId;
  const pinned = findIdentity(context, userId);
  const isNewKey = pinned?.keyHash !== keyHash;
  // The own account key changes only on this phone or through an envelope from an own device.
  if (isOwn && keyHash !== context.keyStore.getOwnKeys().localDevice.keyHash) return;
  if (!isNewKey && pinned.version === identity.version && pinned.revision === identity.revision)
    return;

  const formerKeyHashes = [
    ...(pinned?.formerKeyHashes ?? []),
    ...(pinned && isNewKey ? [pinned.keyHash] : []),
  ];
  upsertIdentity(context.sql).run({ ...identity, formerKeyHashes });
  invalidateRecipients(context, isOwn ? undefined : listSharedConversationIds(context, userId));
  if (pinned) deleteUnlistedSessions(context, pinned, identity);
  if (isOwn || !isNewKey) return;
  if (pinned) recordContactKeyChange(context, userId);
  recordMemberKeyChange(context, userId, keyHash);
  applyStoredPreferences(context, userId);
}

export function saveIdentity(context: MessagingContext, remote: Schemas['Identity']): void {
  context.transactions.run(() => {
    const keyHash = hashAccountKey(context.crypto, decodeBase64(remote.account_key));
    saveAnnouncedIdentity(context, remote.user, remote.revision, keyHash);
    const identity = verifyIdentity(context, remote);
    if (identity) pinIdentity(context, identity);
  });
}

/** The pinned identities, by user id, that are as new as the server has announced. */
export function getCurrentIdentities(
  { sql }: MessagingContext,
  userIds: string[],
): Map<string, Identity> {
  const rows = sql
    .select(getTableColumns(identities))
    .from(identities)
    .innerJoin(contacts, eq(contacts.id, identities.userId))
    .where(
      and(
        inArray(identities.userId, userIds),
        gte(identities.revision, contacts.announcedRevision),
      ),
    )
    .all();
  return new Map(rows.map((identity) => [identity.userId, identity]));
}

/** Omits users who have no keys, and users whose newest identity does not verify. */
export async function fetchIdentities(
  context: MessagingContext,
  userIds: string[],
): Promise<Map<string, Identity>> {
  for (const batch of splitIntoBatches(userIds, KEY_BATCH_SIZE)) {
    const remotes = await context.jobs.waitUnlessStopped(context.api.keys.lookUpIdentities(batch));
    context.transactions.run(() => remotes.forEach((remote) => saveIdentity(context, remote)));
  }
  return getCurrentIdentities(context, userIds);
}

/** Like `fetchIdentities`, but asks the server only for those that are missing or stale. */
export async function ensureIdentities(
  context: MessagingContext,
  userIds: string[],
): Promise<Map<string, Identity>> {
  const current = getCurrentIdentities(context, userIds);
  const staleIds = userIds.filter((userId) => !current.has(userId));
  if (staleIds.length === 0) return current;
  await fetchIdentities(context, staleIds);
  return getCurrentIdentities(context, userIds);
}

/** Throws when `current`, a result of `fetchIdentities` or `ensureIdentities`, omits the user. */
export function requireIdentity(
  context: MessagingContext,
  current: Map<string, Identity>,
  userId: string,
): Identity {
  const identity = current.get(userId);
  if (identity) return identity;
  throw hasAnnouncedKeys(context, userId)
    ? new MessagingError('untrusted_keys', `The identity of user ${userId} does not verify`)
    : new MessagingError('user_has_no_keys', `User ${userId} has not published keys`);
}

/** Resolves with the device only if it is still in the user's newest list and not revoked. */
export async function fetchRecipientDevice(
  context: MessagingContext,
  userId: string,
  deviceId: string,
): Promise<SignedDevice | undefined> {
  const identity = (await fetchIdentities(context, [userId])).get(userId);
  return (
    identity &&
    listRecipientDevices(context, identity).find((device) => device.deviceId === deviceId)
  );
}
