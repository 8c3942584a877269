/** Keeps the account's devices and keys consistent: revocation, key rotation and key transfer. */

import { encodeBase64 } from '../../crypto/encoding';
import { deriveAccountKeyPair, generateIdentitySeed } from '../../crypto/identity';
import { ownSenderKeys } from '../../database/schema';
import { SerialQueue } from '../../session/SerialQueue';
import type { MessagingContext } from '../context';
import { sendEnvelopes } from '../delivery/envelopes';
import { deleteSetting, getSetting, setSetting } from '../store/settings';
import {
  fetchOwnIdentity,
  hasAccountKey,
  retireRevokedDevices,
  signDeviceList,
  verifyOwnIdentity,
} from './deviceList';
import {
  fetchIdentities,
  findIdentity,
  listRecipientDevices,
  saveIdentity,
  verifyIdentity,
} from './identities';
import type { StoredKeys } from './KeyStore';
import type { DeviceCommands, OwnDevice } from './types';

/** Joins the transaction that decrypts `keys`. `adoptReceivedKeys` completes the transfer. */
export function stageReceivedKeys(context: MessagingContext, keys: StoredKeys): void {
  setSetting(context, 'receivedKeys', { ...getSetting(context, 'receivedKeys'), ...keys });
}

export async function adoptReceivedKeys(context: MessagingContext): Promise<void> {
  const keys = getSetting(context, 'receivedKeys');
  if (!keys) return;
  await context.keyStore.update(keys);
  deleteSetting(context, 'receivedKeys');
}

/** Every step can be repeated, so a rotation that was interrupted completes on the next call. */
async function completeRotation(context: MessagingContext): Promise<void> {
  const { api, crypto, keyStore } = context;
  const { rotation } = keyStore.getStoredKeys();
  if (!rotation) return;
  const { accountSeed, revokedDeviceId } = rotation;
  await api.keys.revokeDevice(revokedDeviceId);
  const account = deriveAccountKeyPair(crypto, accountSeed);
  const remote = await fetchOwnIdentity(context);
  if (!hasAccountKey(remote, account)) {
    const previous = verifyOwnIdentity(context, remote, keyStore.getOwnKeys().account);
    const devices = retireRevokedDevices(previous).filter(
      ({ id, isRetired }) => !isRetired && id !== revokedDeviceId,
    );
    const recipients = listRecipientDevices(context, { ...previous, devices });
    await sendEnvelopes(context, recipients, {
      type: 'accountKey',
      seed: encodeBase64(accountSeed),
    });
    await api.keys.publishIdentity({ device_list: signDeviceList(context, account, 1, devices) });
  }
  context.sql.delete(ownSenderKeys).run();
  await keyStore.update({ accountSeed, archiveKey: null, rotation: null });
  await fetchIdentities(context, [context.userId]);
}

export class OwnDevices implements DeviceCommands {
  private readonly operations = new SerialQueue();

  constructor(
    private readonly context: MessagingContext,
    private readonly drainMailbox: () => Promise<void>,
  ) {}

  listDevices = async (): Promise<OwnDevice[]> => {
    const devices = (await this.context.api.keys.listDevices()).map((device) => ({
      id: device.id,
      name: device.name,
      isCurrent: device.id === this.context.deviceId,
      hasKeys: device.has_keys,
      isKeyExposed: device.is_key_exposed,
      addedAt: Date.parse(device.created_at),
      lastSeenAt: Date.parse(device.last_seen),
    }));
    return devices.sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
  };

  revokeDevice = ({ id, hasKeys }: Pick<OwnDevice, 'id' | 'hasKeys'>): Promise<void> =>
    this.operations.run(async () => {
      const { api, crypto, keyStore } = this.context;
      if (!hasKeys) return api.keys.revokeDevice(id);
      const isResumed = keyStore.getStoredKeys().rotation?.revokedDeviceId === id;
      await completeRotation(this.context);
      if (isResumed) return;
      // Fails while offline, which must not leave a rotation to complete later.
      await fetchOwnIdentity(this.context);
      await keyStore.update({
        rotation: { accountSeed: generateIdentitySeed(crypto), revokedDeviceId: id },
      });
      await completeRotation(this.context);
    });

  /** Pins the published list, and retires the devices in it that have signed out. */
  reconcileDeviceList(): Promise<void> {
    return this.operations.run(async () => {
      const { context } = this;
      await completeRotation(context);
      const remote = await fetchOwnIdentity(context);
      const identity = remote && verifyIdentity(context, remote);
      if (!remote || !identity) return;
      // A new account key is sent to the remaining devices before it is published.
      if (!hasAccountKey(remote, context.keyStore.getOwnKeys().account)) await this.drainMailbox();
      const { account } = context.keyStore.getOwnKeys();
      if (!hasAccountKey(remote, account)) return this.handleForeignKey(identity.keyHash);

      saveIdentity(context, remote);
      if (
        identity.devices.every(
          ({ id, isRetired }) => isRetired || identity.activeDeviceIds.includes(id),
        )
      )
        return;
      const deviceList = signDeviceList(
        context,
        account,
        identity.version + 1,
        retireRevokedDevices(identity),
      );
      await context.api.keys.publishIdentity({ device_list: deviceList });
    });
  }

  /** A device that missed a rotation shows Device keys on its next launch, to restore the key. */
  private async handleForeignKey(keyHash: string): Promise<void> {
    const { context } = this;
    const isRotationUnpublished = keyHash === findIdentity(context, context.userId)?.keyHash;
    if (!isRotationUnpublished) await context.keyStore.update({ publishedDeviceId: null });
  }
}
