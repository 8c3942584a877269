import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { useIsAppCovered } from '../hooks/useIsAppVisible';

/** A `Modal` has its own window, so it must hide itself for the app lock and for another screen. */
export function NativeModal(modalProps: Omit<ModalProps, 'visible'>): ReactNode {
  const isFocused = useIsFocused();
  const isCovered = useIsAppCovered();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
      visible={isFocused && !isCovered}
    />
  );
}
