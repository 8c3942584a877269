import type { KeyValueStore } from '@/platform/keyValueStore';

import { SerialQueue } from '../../session/SerialQueue';

const STORAGE_KEY = 'offlineQueue';

/** The ordered ids of unsent outbox entries. The store is unencrypted, so it holds nothing else. */
export class OfflineQueue {
  private readonly writes = new SerialQueue();
  private isDirty = false;

  private constructor(
    private readonly store: KeyValueStore,
    private readonly ids: Set<string>,
  ) {}

  static async load(store: KeyValueStore): Promise<OfflineQueue> {
    return new OfflineQueue(store, new Set(JSON.parse((await store.get(STORAGE_KEY)) ?? '[]')));
  }

  listIds(): string[] {
    return [...this.ids];
  }

  add(id: string): Promise<void> {
    this.ids.add(id);
    return this.save();
  }

  remove(id: string): Promise<void> {
    this.ids.delete(id);
    return this.save();
  }

  private save(): Promise<void> {
    this.isDirty = true;
    return this.writes.run(async () => {
      if (!this.isDirty) return;
      this.isDirty = false;
      try {
        await this.store.set(STORAGE_KEY, JSON.stringify(this.listIds()));
      } catch (error) {
        this.isDirty = true;
        throw error;
      }
    });
  }
}
