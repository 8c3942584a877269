import type { PlatformServices } from '@/platform';

import type { AccountServices } from '../accountServices';
import { createAccountApi } from '../api/account';
import { allowOffline } from '../api/ApiError';
import { createAuthApi } from '../api/auth';
import { createAccountHttpClient, createHttpClient } from '../api/httpClient';
import { TokenManager } from '../api/TokenManager';
import type { Account, Schemas } from '../api/types';
import { SerialQueue } from './SerialQueue';
import { getStorageId, type SessionStorage } from './SessionStorage';
import { TERMS_VERSION } from './terms';
import type { AccountContext, SessionSnapshot, SignedInSnapshot, StoredSession } from './types';

interface ActiveSession {
  stored: StoredSession;
  services: AccountServices;
  isStarted: boolean;
  pendingWipe?: Promise<void>;
}

async function getSetupStatus(active: ActiveSession): Promise<SignedInSnapshot['status']> {
  if (active.stored.account.is_membership_required) return 'membershipRequired';
  return (await active.services.hasDeviceKeys()) ? 'ready' : 'keysRequired';
}

/** The state machine from first launch to a signed-in account. Transitions run one at a time. */
export class Session {
  private snapshot: SessionSnapshot = { status: 'loading' };
  private active: ActiveSession | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly transitions = new SerialQueue();

  constructor(
    private readonly platform: PlatformServices,
    private readonly storage: SessionStorage,
    private readonly createServices: (context: AccountContext) => Promise<AccountServices>,
  ) {}

  getSnapshot = (): SessionSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Throws unless an account is signed in. */
  getServices(): AccountServices {
    return this.getActive().services;
  }

  /** Loads the stored state without waiting for the network. Call it again after `failed`. */
  restore(): Promise<void> {
    return this.transitions.run(async () => {
      try {
        await this.loadStoredState();
      } catch (error) {
        this.setSnapshot({ status: 'failed', error });
      }
    });
  }

  async acceptTerms(): Promise<void> {
    await this.storage.setConsent({
      terms_version: TERMS_VERSION,
      accepted_at: new Date().toISOString(),
    });
    await this.restore();
  }

  open(stored: StoredSession): Promise<void> {
    return this.transitions.run(async () => {
      if (this.active) return;
      await this.storage.setSession(stored);
      await this.activate(stored);
    });
  }

  /** Moves from `keysRequired` to `ready` once the device has keys. */
  completeKeySetup(): Promise<void> {
    return this.update(this.getActive().stored, {});
  }

  setAccount(account: Account): Promise<void> {
    return this.update(this.getActive().stored, { account });
  }

  async refreshAccount(): Promise<void> {
    const { stored, services } = this.getActive();
    await this.update(stored, { account: await services.api.account.getAccount() });
  }

  changePassword(body: Schemas['PasswordChangeRequest']): Promise<void> {
    const { tokens, serverUrl } = this.getServices();
    return tokens.replace((accessToken) =>
      createAccountApi(createHttpClient(serverUrl, accessToken)).changePassword(body),
    );
  }

  /** Wipes the account's local data, even when the server cannot be told. */
  async signOut(): Promise<void> {
    const active = this.getActive();
    await allowOffline(active.services.api.account.signOut());
    await this.wipe(active, null);
  }

  async deleteAccount(): Promise<void> {
    const active = this.getActive();
    await active.services.api.account.deleteAccount();
    await this.wipe(active, 'account_deleted');
  }

  /** Completes a wipe that an error or the app's termination interrupted. Call it signed out. */
  async resumeWipe(): Promise<void> {
    const stored = await this.storage.getPendingWipe();
    if (!stored) return;
    await this.storage.deleteSession();
    const services = await this.createServices(this.createContext(stored));
    await services.stop();
    await this.deleteLocalData(services);
  }

  private async loadStoredState(): Promise<void> {
    if (this.active) return this.publishAccount(this.active);
    await this.storage.clearSecretsOnFirstLaunch();
    await this.resumeWipe();
    const consent = await this.storage.getConsent();
    if (consent?.terms_version !== TERMS_VERSION)
      return this.setSnapshot({ status: 'consentRequired' });
    const stored = await this.storage.getSession();
    return stored ? this.activate(stored) : this.publishSignedOut(null);
  }

  private async activate(stored: StoredSession): Promise<void> {
    const services = await this.createServices(this.createContext(stored));
    this.active = { stored, services, isStarted: false };
    await this.publishAccount(this.active);
    services.syncAccount();
    const consent = await this.storage.getConsent();
    if (consent) void allowOffline(services.api.account.recordConsent(consent));
  }

  private createContext(stored: StoredSession): AccountContext {
    const { serverUrl } = stored;
    const storageId = getStorageId(stored);
    const tokens = new TokenManager(stored.tokens, {
      requestRefresh: createAuthApi(createHttpClient(serverUrl)).refreshTokens,
      onChange: (newTokens) => this.persist(stored, { tokens: newTokens }),
      onRejection: ({ code }) => void this.handleRejection(stored, code),
    });
    return {
      ...this.storage.createAccountStores(storageId),
      platform: this.platform,
      serverUrl,
      userId: stored.account.id,
      deviceId: stored.device_id,
      storageId,
      http: createAccountHttpClient(serverUrl, tokens),
      tokens,
      getAccount: () => stored.account,
      syncAccount: () => {
        if (this.active?.stored === stored) void allowOffline(this.refreshAccount());
      },
    };
  }

  private update(stored: StoredSession, changes: Partial<StoredSession>): Promise<void> {
    return this.transitions.run(async () => {
      await this.persist(stored, changes);
      if (this.active) await this.publishAccount(this.active);
    });
  }

  private async persist(stored: StoredSession, changes: Partial<StoredSession>): Promise<void> {
    // A response can arrive after its session has ended, and must not store that session again.
    if (this.active?.stored === stored)
      await this.storage.setSession(Object.assign(stored, changes));
  }

  private async publishAccount(active: ActiveSession): Promise<void> {
    const status = await getSetupStatus(active);
    if (status === 'ready' && !active.isStarted) {
      await active.services.start();
      active.isStarted = true;
    }
    this.setSnapshot({ status, account: active.stored.account, services: active.services });
  }

  private handleRejection(stored: StoredSession, code: string): Promise<void> {
    // Nobody can sign in to a deleted account again, so its local data would otherwise stay.
    if (code === 'account_deleted' && this.active?.stored === stored)
      return this.wipe(this.active, code);
    return this.transitions.run(() => this.close(stored, code));
  }

  /** Deletes the tokens. Keys, history and the outbox stay for the same account's next sign-in. */
  private async close(stored: StoredSession, reason: string): Promise<void> {
    if (this.active?.stored !== stored) return;
    const { services } = this.active;
    this.active = null;
    await this.storage.deleteSession();
    await this.publishSignedOut(reason);
    await services.stop();
  }

  private wipe(active: ActiveSession, reason: string | null): Promise<void> {
    const { stored, services } = active;
    active.pendingWipe ??= this.transitions.run(async () => {
      // The revocation closes the socket, whose 401 may have closed the session already.
      const isOpen = this.active?.stored === stored;
      this.active = null;
      this.setSnapshot({ status: 'signingOut' });
      try {
        await this.storage.setPendingWipe(stored);
        await this.storage.deleteSession();
        if (isOpen) await services.stop();
        await this.deleteLocalData(services);
      } finally {
        await this.publishSignedOut(reason);
      }
    });
    return active.pendingWipe;
  }

  private async deleteLocalData(services: AccountServices): Promise<void> {
    await this.storage.wipeAccount(services.storageId);
    await services.wipe();
    await this.storage.deletePendingWipe();
  }

  private async publishSignedOut(reason: string | null): Promise<void> {
    this.setSnapshot({ status: 'signedOut', hint: await this.storage.getSignInHint(), reason });
  }

  private getActive(): ActiveSession {
    if (!this.active) throw new Error(`No account is signed in: status is ${this.snapshot.status}`);
    return this.active;
  }

  private setSnapshot(snapshot: SessionSnapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
