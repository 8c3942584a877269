import type { PlatformServices } from '@/platform';
import type { KeyValueStore } from '@/platform/keyValueStore';

import type { Schemas } from '../api/types';
import { IndexedStore } from './IndexedStore';
import type { AccountContext, SignInHint, StoredSession } from './types';

export const STORAGE_KEYS = {
  consent: 'consent',
  installationId: 'installationId',
  pendingWipe: 'pendingWipe',
  session: 'session',
  signInHint: 'signInHint',
};

async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  return JSON.parse((await store.get(key)) ?? 'null');
}

/** Identifies an account's local data. The host is included so that servers cannot share data. */
export function getStorageId({ account, serverUrl }: StoredSession): string {
  const userId = account.id.replace(/[^0-9a-f]/g, '');
  const host = serverUrl.replace(/^https?:\/\//, '').replace(/[^a-z0-9.-]/gi, '_');
  return `${userId}_${host}`;
}

function getScopePrefix(storageId: string): string {
  return `${storageId}__`;
}

export class SessionStorage {
  private readonly accountSecrets: IndexedStore;
  private readonly accountValues: IndexedStore;

  constructor(private readonly platform: PlatformServices) {
    this.accountSecrets = new IndexedStore(platform.secureStore);
    this.accountValues = new IndexedStore(platform.keyValueStore);
  }

  /** The iOS Keychain survives a reinstall, while `keyValueStore` does not. */
  async clearSecretsOnFirstLaunch(): Promise<void> {
    if (await this.getConsent()) return;
    await this.deleteSession();
    await this.deletePendingWipe();
    await this.platform.secureStore.delete(STORAGE_KEYS.signInHint);
    await this.accountSecrets.clearAllScopes();
  }

  getConsent(): Promise<Schemas['ConsentRequest'] | null> {
    return readJson(this.platform.keyValueStore, STORAGE_KEYS.consent);
  }

  setConsent(consent: Schemas['ConsentRequest']): Promise<void> {
    return this.platform.keyValueStore.set(STORAGE_KEYS.consent, JSON.stringify(consent));
  }

  async getOrCreateInstallationId(): Promise<string> {
    const { keyValueStore, deviceInfo } = this.platform;
    const storedId = await keyValueStore.get(STORAGE_KEYS.installationId);
    if (storedId) return storedId;
    const installationId = deviceInfo.createInstallationId();
    await keyValueStore.set(STORAGE_KEYS.installationId, installationId);
    return installationId;
  }

  getSession(): Promise<StoredSession | null> {
    return readJson(this.platform.secureStore, STORAGE_KEYS.session);
  }

  setSession(session: StoredSession): Promise<void> {
    return this.platform.secureStore.set(STORAGE_KEYS.session, JSON.stringify(session));
  }

  deleteSession(): Promise<void> {
    return this.platform.secureStore.delete(STORAGE_KEYS.session);
  }

  /** The session whose wipe has started and not completed. */
  getPendingWipe(): Promise<StoredSession | null> {
    return readJson(this.platform.secureStore, STORAGE_KEYS.pendingWipe);
  }

  /** Stores `session` with empty tokens, because a wipe makes no request. */
  setPendingWipe(session: StoredSession): Promise<void> {
    const value: StoredSession = { ...session, tokens: { access_token: '', refresh_token: '' } };
    return this.platform.secureStore.set(STORAGE_KEYS.pendingWipe, JSON.stringify(value));
  }

  deletePendingWipe(): Promise<void> {
    return this.platform.secureStore.delete(STORAGE_KEYS.pendingWipe);
  }

  getSignInHint(): Promise<SignInHint | null> {
    return readJson(this.platform.secureStore, STORAGE_KEYS.signInHint);
  }

  setSignInHint(hint: SignInHint): Promise<void> {
    return this.platform.secureStore.set(STORAGE_KEYS.signInHint, JSON.stringify(hint));
  }

  createAccountStores(storageId: string): Pick<AccountContext, 'secureStore' | 'keyValueStore'> {
    return {
      secureStore: this.accountSecrets.createScope(getScopePrefix(storageId)),
      keyValueStore: this.accountValues.createScope(getScopePrefix(storageId)),
    };
  }

  async wipeAccount(storageId: string): Promise<void> {
    await this.accountSecrets.clearScope(getScopePrefix(storageId));
    await this.accountValues.clearScope(getScopePrefix(storageId));
    // The device keys are gone, so the next sign-in must create a new device.
    await this.platform.keyValueStore.delete(STORAGE_KEYS.installationId);
    // The code stays, so that the next password is not sent to the default server by mistake.
    const hint = await this.getSignInHint();
    if (hint) await this.setSignInHint({ ...hint, email: '' });
  }
}
