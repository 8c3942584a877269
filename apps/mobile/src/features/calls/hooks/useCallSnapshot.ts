import { useSyncExternalStore } from 'react';

import type { CallSession, CallSnapshot, OpenCallSnapshot } from '@/shared/services/calls';

export function useCallSnapshot(session: CallSession): CallSnapshot {
  return useSyncExternalStore(session.subscribe, session.getSnapshot);
}

/** The props of a component that shows part of a call that has not ended. */
export interface OpenCallProps {
  session: CallSession;
  snapshot: OpenCallSnapshot;
}
