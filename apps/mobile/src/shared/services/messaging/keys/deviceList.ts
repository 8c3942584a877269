/** Signs and publishes this account's device list. */

import { eq } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { areBytesEqual, decodeBase64, encodeBase64 } from '../../crypto/encoding';
import {
  deriveAccountKeyPair,
  deriveDeviceKeyPair,
  generateIdentitySeed,
  getDeviceListFields,
  signWithAccountKey,
  type AccountKeyPair,
  type ListedDevice,
} from '../../crypto/identity';
import { identities, ownSenderKeys, prekeys, sessions } from '../../database/schema';
import type { MessagingContext } from '../context';
import { MessagingError } from '../errors';
import { invalidateRecipients } from '../store/conversations';
import { verifyIdentity, type VerifiedIdentity } from './identities';
import type { ArchiveKey } from './KeyStore';
import { createPrekeyUpload, recordPrekeyUpload, TARGET_ONE_TIME_PREKEY_COUNT } from './prekeys';
import type { KeySetup } from './types';

const MAX_RETIRED_DEVICE_COUNT = 10;

export async function fetchOwnIdentity({
  api,
  userId,
}: MessagingContext): Promise<Schemas['Identity'] | undefined> {
  return (await api.keys.lookUpIdentities([userId])).find(({ user }) => user.id === userId);
}

export function hasAccountKey(
  remote: Schemas['Identity'] | undefined,
  account: AccountKeyPair,
): boolean {
  return remote !== undefined && areBytesEqual(decodeBase64(remote.account_key), account.publicKey);
}

/** A new list extends only a list that this account's key has signed. */
export function verifyOwnIdentity(
  context: MessagingContext,
  remote: Schemas['Identity'] | undefined,
  account: AccountKeyPair,
): VerifiedIdentity {
  const identity = remote && hasAccountKey(remote, account) && verifyIdentity(context, remote);
  if (!identity)
    throw new MessagingError(
      'untrusted_keys',
      'The published device list is not signed by this account key',
    );
  return identity;
}

/** Marks the devices that the server has revoked as retired, and drops the oldest retired ones. */
export function retireRevokedDevices({
  devices,
  activeDeviceIds,
}: VerifiedIdentity): ListedDevice[] {
  const isActive = ({ id, isRetired }: ListedDevice): boolean =>
    !isRetired && activeDeviceIds.includes(id);
  const retiredDevices = devices
    .filter((device) => !isActive(device))
    .map((device) => ({ ...device, isRetired: true }));
  return [...retiredDevices.slice(-MAX_RETIRED_DEVICE_COUNT), ...devices.filter(isActive)];
}

export function signDeviceList(
  { crypto, userId }: MessagingContext,
  account: AccountKeyPair,
  version: number,
  devices: ListedDevice[],
): Schemas['DeviceListRequest'] {
  const signature = signWithAccountKey(
    crypto,
    account,
    getDeviceListFields({ userId, version, devices }),
  );
  return {
    account_key: encodeBase64(account.publicKey),
    version,
    devices: devices.map(({ id, identityKey, isRetired }) => ({
      id,
      identity_key: encodeBase64(identityKey),
      is_retired: isRetired,
    })),
    signature: encodeBase64(signature),
  };
}

function deleteDeviceState(context: MessagingContext): void {
  const { sql, transactions, userId } = context;
  transactions.run(() => {
    for (const table of [sessions, prekeys, ownSenderKeys]) sql.delete(table).run();
    sql.delete(identities).where(eq(identities.userId, userId)).run();
    invalidateRecipients(context);
  });
}

async function publishDeviceKeys(
  context: MessagingContext,
  account: AccountKeyPair,
  previous: VerifiedIdentity | null,
  archiveKey: ArchiveKey | null,
): Promise<void> {
  const { api, crypto, deviceId, keyStore } = context;
  deleteDeviceState(context);
  const device = deriveDeviceKeyPair(generateIdentitySeed(crypto));
  const otherDevices = previous
    ? retireRevokedDevices(previous).filter(({ id }) => id !== deviceId)
    : [];
  const devices = [
    ...otherDevices,
    { id: deviceId, identityKey: device.publicKey, isRetired: false },
  ];
  const upload = createPrekeyUpload(context, device, TARGET_ONE_TIME_PREKEY_COUNT);
  await api.keys.publishIdentity({
    device_list: signDeviceList(context, account, (previous?.version ?? 0) + 1, devices),
    prekeys: upload,
  });
  recordPrekeyUpload(context, upload);
  await keyStore.update({
    accountSeed: account.privateKey,
    deviceSeed: device.privateKey,
    publishedDeviceId: deviceId,
    archiveKey,
    rotation: null,
  });
}

/** Adds this device, with new keys, to the list of the account key that `accountSeed` derives. */
export async function enrolDevice(
  context: MessagingContext,
  accountSeed: Uint8Array,
  archiveKey: ArchiveKey | null,
): Promise<void> {
  const account = deriveAccountKeyPair(context.crypto, accountSeed);
  const previous = verifyOwnIdentity(context, await fetchOwnIdentity(context), account);
  await publishDeviceKeys(context, account, previous, archiveKey);
}

export function createKeySetup(context: MessagingContext): KeySetup {
  const { crypto, jobs, keyStore } = context;
  return {
    hasKeys: () => keyStore.hasKeys(),
    async fetchKeyStatus() {
      const remote = await fetchOwnIdentity(context);
      const { accountSeed } = keyStore.getStoredKeys();
      return {
        hasAccountKey: remote !== undefined,
        canResume:
          accountSeed !== undefined &&
          hasAccountKey(remote, deriveAccountKeyPair(crypto, accountSeed)),
      };
    },
    async startFresh() {
      await jobs.yieldToEventLoop();
      await publishDeviceKeys(
        context,
        deriveAccountKeyPair(crypto, generateIdentitySeed(crypto)),
        null,
        null,
      );
    },
    resume: () =>
      enrolDevice(
        context,
        keyStore.getOwnKeys().account.privateKey,
        keyStore.getStoredKeys().archiveKey ?? null,
      ),
  };
}
