import type { CryptoProvider } from '@/platform/crypto';
import type { SecureStore } from '@/platform/secureStore';

import { parseWithBytes, stringifyWithBytes } from '../../crypto/encoding';
import type { LocalDevice } from '../../crypto/handshake';
import {
  deriveAccountKeyPair,
  deriveDeviceKeyPair,
  hashAccountKey,
  type AccountKeyPair,
  type DeviceKeyPair,
} from '../../crypto/identity';
import { SerialQueue } from '../../session/SerialQueue';

const STORAGE_KEY = 'identityKeys';

export interface ArchiveKey {
  backupId: string;
  key: Uint8Array;
}

export interface StoredKeys {
  accountSeed?: Uint8Array;
  deviceSeed?: Uint8Array;
  /** The device for which `deviceSeed` is published. Signing in again can change the device id. */
  publishedDeviceId?: string | null;
  archiveKey?: ArchiveKey | null;
  /** A replacement of the account key that has begun and must be completed. */
  rotation?: { accountSeed: Uint8Array; revokedDeviceId: string } | null;
}

export interface OwnKeys {
  account: AccountKeyPair;
  device: DeviceKeyPair;
  localDevice: LocalDevice;
}

interface KeyStoreOptions {
  userId: string;
  deviceId: string;
  crypto: CryptoProvider;
  secureStore: SecureStore;
}

/** The seeds in the Keychain or Keystore, and the key pairs derived from them. */
export class KeyStore {
  private readonly writes = new SerialQueue();
  private ownKeys: OwnKeys | null = null;

  private constructor(
    private readonly options: KeyStoreOptions,
    private storedKeys: StoredKeys,
  ) {}

  static async load(options: KeyStoreOptions): Promise<KeyStore> {
    const text = await options.secureStore.get(STORAGE_KEY);
    return new KeyStore(options, parseWithBytes(text ?? '{}'));
  }

  hasKeys(): boolean {
    return this.storedKeys.publishedDeviceId === this.options.deviceId;
  }

  getStoredKeys(): StoredKeys {
    return this.storedKeys;
  }

  getOwnKeys(): OwnKeys {
    return (this.ownKeys ??= this.deriveOwnKeys());
  }

  update(changes: StoredKeys): Promise<void> {
    return this.writes.run(async () => {
      const storedKeys = { ...this.storedKeys, ...changes };
      await this.options.secureStore.set(STORAGE_KEY, stringifyWithBytes(storedKeys));
      this.storedKeys = storedKeys;
      this.ownKeys = null;
    });
  }

  private deriveOwnKeys(): OwnKeys {
    const { userId, deviceId, crypto } = this.options;
    const { accountSeed, deviceSeed } = this.storedKeys;
    if (!accountSeed || !deviceSeed) throw new Error(`Device ${deviceId} has no keys`);
    const account = deriveAccountKeyPair(crypto, accountSeed);
    const device = deriveDeviceKeyPair(deviceSeed);
    const localDevice = {
      userId,
      deviceId,
      keyHash: hashAccountKey(crypto, account.publicKey),
      identityKey: device.publicKey,
      identityPrivateKey: device.privateKey,
    };
    return { account, device, localDevice };
  }
}
