import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { meetingTheme, ThemeContext, useStyles, useTheme } from '@/theme';

import { confirmRequestAtom, type ConfirmOptions } from '../state/overlays';
import { Button } from './Button';
import { createStyles } from './styles/ConfirmDialogHost.styles';
import { Text } from './Text';

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onClose: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ options, onClose }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
  } = options;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose(false)}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="neutral" onPress={() => onClose(false)} />
            )}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

/** Renders the dialog requested through `useConfirm`, in the theme of the requesting screen. */
export function ConfirmDialogHost(): ReactNode {
  const [request, setRequest] = useAtom(confirmRequestAtom);
  const appTheme = useTheme();
  if (!request) return null;

  const closeDialog = (isConfirmed: boolean): void => {
    setRequest(null);
    request.resolve(isConfirmed);
  };
  return (
    <ThemeContext value={request.usesMeetingTheme ? meetingTheme : appTheme}>
      <ConfirmDialog options={request} onClose={closeDialog} />
    </ThemeContext>
  );
}
