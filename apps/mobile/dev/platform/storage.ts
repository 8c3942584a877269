import type { KeyValueStore } from '@/platform/keyValueStore';

function createLocalStorageStore(prefix: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(prefix + key),
    set: async (key, value) => localStorage.setItem(prefix + key, value),
    delete: async (key) => localStorage.removeItem(prefix + key),
  };
}

export const keyValueStore = createLocalStorageStore('');

/** Not encrypted: a browser has no Keychain. */
export const secureStore = createLocalStorageStore('secure.');
