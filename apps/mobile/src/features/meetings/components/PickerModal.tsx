import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, NativeModal, Screen } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/PickerModal.styles';

interface PickerModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen picker, for lists that are searched. */
export function PickerModal({ title, onClose, children }: PickerModalProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const doneButton = (
    <Button variant="link" label={t('actions.done')} onPress={onClose} style={styles.done} />
  );
  return (
    <NativeModal animationType="slide" onRequestClose={onClose}>
      <Screen header={<Header title={title} onBack={onClose} actions={doneButton} />}>
        {children}
      </Screen>
    </NativeModal>
  );
}
