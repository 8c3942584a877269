import { useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/theme';

import { toastAtom } from '../state/overlays';
import { Icon } from './Icon';
import { createStyles } from './styles/ToastHost.styles';
import { Text } from './Text';

const TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 6000;

/** Renders the toast requested through `useToast` at the top, where no keyboard covers it. */
export function ToastHost(): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Animated.View
        accessible
        role={toast.isError ? 'alert' : 'status'}
        entering={FadeIn.duration(150)}
        style={styles.toast}
      >
        {toast.isError && <Icon name="alert-circle" size={20} color="background" />}
        <Text variant="label" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}
