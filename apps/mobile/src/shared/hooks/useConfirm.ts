import { NavigationContext } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';

import { meetingTheme, useTheme } from '@/theme';

import { confirmRequestAtom, type ConfirmOptions } from '../state/overlays';

/**
 * Returns a function that shows a dialog and resolves to whether the user confirmed it. Another
 * dialog, or navigation away from the calling screen, cancels it.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const usesMeetingTheme = useTheme() === meetingTheme;
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        store.get(confirmRequestAtom)?.close(false);
        const unsubscribe = navigation?.addListener('blur', () => close(false));
        function close(isConfirmed: boolean): void {
          unsubscribe?.();
          store.set(confirmRequestAtom, null);
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        store.set(confirmRequestAtom, { ...options, usesMeetingTheme, close });
      }),
    [navigation, store, usesMeetingTheme],
  );
}
