import { createContext, useContext, useState, useSyncExternalStore } from 'react';

import type { AccountServices } from '../services/accountServices';
import type { Account } from '../services/api';
import type { AppServices } from '../services/appServices';
import type { SessionSnapshot, SignedInSnapshot } from '../services/session/types';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}

export function useSession(): SessionSnapshot {
  const { session } = useAppServices();
  return useSyncExternalStore(session.subscribe, session.getSnapshot);
}

function useSignedInSession(): SignedInSnapshot {
  const snapshot = useSession();
  // The content of an open sheet renders once more after sign-out, before its portal unmounts.
  const [snapshotAtMount] = useState(snapshot);
  if ('services' in snapshot) return snapshot;
  if ('services' in snapshotAtMount) return snapshotAtMount;
  throw new Error(`The hook requires a signed-in session, but status is ${snapshot.status}`);
}

export function useAccountServices(): AccountServices {
  return useSignedInSession().services;
}

/** The signed-in user's profile, organisation and policy. Available offline. */
export function useAccount(): Account {
  return useSignedInSession().account;
}
