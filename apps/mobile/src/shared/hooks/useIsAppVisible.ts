import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Whether the app lock covers the screens. */
export const AppCoveredContext = createContext(false);

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppVisible(): boolean {
  const isCovered = useContext(AppCoveredContext);
  const isActive = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return isActive && !isCovered;
}
