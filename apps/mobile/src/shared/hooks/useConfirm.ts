import { useStore } from 'jotai';
import { useCallback } from 'react';

import { meetingTheme, useTheme } from '@/theme';

import { confirmRequestAtom, type ConfirmOptions } from '../state/overlays';

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const store = useStore();
  const usesMeetingTheme = useTheme() === meetingTheme;
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        store.get(confirmRequestAtom)?.resolve(false);
        store.set(confirmRequestAtom, { ...options, usesMeetingTheme, resolve });
      }),
    [store, usesMeetingTheme],
  );
}
