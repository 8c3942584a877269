/** A value in the shape that `useSyncExternalStore` reads. */
export class SnapshotStore<Snapshot> {
  private readonly listeners = new Set<() => void>();

  constructor(private snapshot: Snapshot) {}

  getSnapshot = (): Snapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once the snapshot satisfies `predicate`, and at the latest after `timeoutMs`. */
  waitUntil(predicate: (snapshot: Snapshot) => boolean, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const stopWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const checkSnapshot = (): void => {
        if (predicate(this.snapshot)) stopWaiting();
      };
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.subscribe(checkSnapshot);
      checkSnapshot();
    });
  }

  protected setSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
