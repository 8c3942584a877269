import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import { translateError } from '@/i18n';

import { toastAtom } from '../state/overlays';

interface ToastActions {
  showToast: (message: string) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const setToast = useSetAtom(toastAtom);
  return useMemo(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showError: (error) => setToast({ message: translateError(error), isError: true }),
    }),
    [setToast],
  );
}
