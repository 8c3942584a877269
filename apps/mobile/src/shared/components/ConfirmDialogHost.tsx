import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { meetingTheme, ThemeContext, useStyles, useTheme } from '@/theme';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { confirmRequestAtom, type ConfirmRequest } from '../state/overlays';
import { Button } from './Button';
import { createStyles } from './styles/ConfirmDialogHost.styles';
import { Text } from './Text';

function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { title, message, confirmLabel, cancelLabel = t('actions.cancel'), close } = request;
  const cancelDialog = (): void => close(false);

  useHardwareBack(true, cancelDialog);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={cancelDialog}
          style={styles.dialog}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="neutral" onPress={cancelDialog} />
            )}
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

/**
 * Renders the dialog requested through `useConfirm`, in the theme of the requesting screen. It is
 * not a `Modal`, which iOS fails to present while a picker or another `Modal` is closing.
 */
export function ConfirmDialogHost(): ReactNode {
  const request = useAtomValue(confirmRequestAtom);
  const appTheme = useTheme();
  if (!request) return null;
  return (
    <ThemeContext value={request.usesMeetingTheme ? meetingTheme : appTheme}>
      <ConfirmDialog request={request} />
    </ThemeContext>
  );
}
