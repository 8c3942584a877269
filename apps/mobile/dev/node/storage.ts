import type { KeyValueStore } from '@/platform/keyValueStore';

/** Stands in for both `KeyValueStore` and `SecureStore`. */
export function createMemoryStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    get: async (key) => entries.get(key) ?? null,
    async set(key, value) {
      entries.set(key, value);
    },
    async delete(key) {
      entries.delete(key);
    },
  };
}
