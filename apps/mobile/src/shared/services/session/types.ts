import type { AxiosInstance } from 'axios';

import type { PlatformServices } from '@/platform';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { SecureStore } from '@/platform/secureStore';

import type { AccountServices } from '../accountServices';
import type { TokenManager } from '../api/TokenManager';
import type { Account, Schemas } from '../api/types';

export interface AppConfig {
  defaultServerUrl: string;
  /** Permits `http://` servers. Only development builds set it. */
  allowInsecureServers?: boolean;
}

export interface StoredSession extends Pick<
  Schemas['Session'],
  'tokens' | 'device_id' | 'account'
> {
  serverUrl: string;
}

/** Pre-fills the Sign in screen after a session has ended. */
export interface SignInHint {
  email: string;
  organisationInput: string;
}

/** What the session gives to the services of the signed-in account. */
export interface AccountContext {
  platform: PlatformServices;
  serverUrl: string;
  userId: string;
  deviceId: string;
  /** Names the account's database and directories. It stays the same when `deviceId` changes. */
  storageId: string;
  http: AxiosInstance;
  tokens: TokenManager;
  /** Scoped to the account, and cleared on sign-out and after a reinstall. */
  secureStore: SecureStore;
  /** Scoped to the account, and cleared on sign-out. */
  keyValueStore: KeyValueStore;
  getAccount(): Account;
  /** Fetches the account in the background. The stored copy stays if the server is unreachable. */
  syncAccount(): void;
}

export interface SignedInSnapshot {
  status: 'membershipRequired' | 'keysRequired' | 'ready';
  account: Account;
  services: AccountServices;
}

export interface SignedOutSnapshot {
  status: 'signedOut';
  hint: SignInHint | null;
  /** The error code with which the server ended the previous session. */
  reason: string | null;
}

export type SessionSnapshot =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'consentRequired' }
  | { status: 'signingOut' }
  | SignedOutSnapshot
  | SignedInSnapshot;
