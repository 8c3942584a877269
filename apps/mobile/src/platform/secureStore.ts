import type { KeyValueStore } from './keyValueStore';

/** The Keychain or Keystore, for small secrets. Keys must match `[A-Za-z0-9._-]+`. */
export type SecureStore = KeyValueStore;
