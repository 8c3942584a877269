import { atom } from 'jotai';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` hides the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  usesMeetingTheme: boolean;
  close: (isConfirmed: boolean) => void;
}

export const confirmRequestAtom = atom<ConfirmRequest | null>(null);

export const openSheetCountAtom = atom(0);

export const toastAtom = atom<{ message: string; isError: boolean } | null>(null);
