import { createContext, useContext } from 'react';

import { useAppState } from './useAppState';

export const AppCoveredContext = createContext(false);

/** Whether the app lock hides the calling component. */
export function useIsAppCovered(): boolean {
  return useContext(AppCoveredContext);
}

export function useIsAppVisible(): boolean {
  const isCovered = useIsAppCovered();
  return useAppState() === 'active' && !isCovered;
}
