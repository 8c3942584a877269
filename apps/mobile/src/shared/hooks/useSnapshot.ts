import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

type Subscribe = (listener: () => void) => () => void;

interface SnapshotStore<Snapshot> {
  subscribe: Subscribe;
  getSnapshot: () => Snapshot;
}

function createSnapshotStore<Snapshot>(
  subscribe: Subscribe,
  read: () => Snapshot,
): SnapshotStore<Snapshot> {
  let snapshot = read();
  return {
    getSnapshot: () => snapshot,
    subscribe: (listener) => {
      const refreshSnapshot = (): void => {
        snapshot = replaceEqualDeep(snapshot, read());
        listener();
      };
      // The source can change between the render and the subscription.
      refreshSnapshot();
      return subscribe(refreshSnapshot);
    },
  };
}

/**
 * `useSyncExternalStore` for a `read` that returns a new object on each call. The component
 * re-renders only when the result differs by value. Both functions must be memoised.
 */
export function useSnapshot<Snapshot>(subscribe: Subscribe, read: () => Snapshot): Snapshot {
  const store = useMemo(() => createSnapshotStore(subscribe, read), [subscribe, read]);
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
