import type { KeyValueStore } from '@/platform/keyValueStore';

import { SerialQueue } from './SerialQueue';

const INDEX_KEY = 'index';

/** Records the keys written through its scopes, because the Keychain cannot list them. */
export class IndexedStore {
  private readonly queue = new SerialQueue();

  constructor(private readonly store: KeyValueStore) {}

  createScope(prefix: string): KeyValueStore {
    return {
      get: (key) => this.queue.run(() => this.store.get(prefix + key)),
      set: (key, value) => this.queue.run(() => this.setValue(prefix + key, value)),
      delete: (key) => this.deleteMatching((indexedKey) => indexedKey === prefix + key),
    };
  }

  clearScope(prefix: string): Promise<void> {
    return this.deleteMatching((key) => key.startsWith(prefix));
  }

  clearAllScopes(): Promise<void> {
    return this.deleteMatching(() => true);
  }

  private async setValue(key: string, value: string): Promise<void> {
    // Write the index first: a crash between the two writes must not leave an unlisted secret.
    const keys = await this.readIndex();
    if (!keys.includes(key)) await this.writeIndex([...keys, key]);
    await this.store.set(key, value);
  }

  private deleteMatching(isMatch: (key: string) => boolean): Promise<void> {
    return this.queue.run(async () => {
      const keys = await this.readIndex();
      await Promise.all(keys.filter(isMatch).map((key) => this.store.delete(key)));
      await this.writeIndex(keys.filter((key) => !isMatch(key)));
    });
  }

  private async readIndex(): Promise<string[]> {
    return JSON.parse((await this.store.get(INDEX_KEY)) ?? '[]');
  }

  private writeIndex(keys: string[]): Promise<void> {
    return this.store.set(INDEX_KEY, JSON.stringify(keys));
  }
}
