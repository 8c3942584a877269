import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { openSheetCountAtom } from '../state/overlays';
import { useHardwareBack } from './useHardwareBack';

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const navigation = useContext(NavigationContext);
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const handleBlur = useEffectEvent(onClose);

  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    // A link, a notification or a call can open another screen underneath the sheet.
    const unsubscribe = navigation?.addListener('blur', () => handleBlur());
    return () => {
      setOpenSheetCount((count) => count - 1);
      unsubscribe?.();
    };
  }, [isOpen, navigation, setOpenSheetCount]);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }
  return { modalRef, handleDismiss };
}
