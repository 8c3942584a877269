import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/theme';

import { Screen } from './Screen';
import { createStyles } from './styles/KeyboardAvoidingScreen.styles';

interface KeyboardAvoidingScreenProps {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

/** A screen whose content scrolls by itself. The content and the footer end above the keyboard. */
export function KeyboardAvoidingScreen({
  header,
  children,
  footer,
}: KeyboardAvoidingScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={header}>
        <View style={styles.container}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}
