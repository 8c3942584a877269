import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, useStyles } from '@/theme';

import { Screen } from './Screen';
import { createStyles } from './styles/FormScreen.styles';

interface FormScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Actions at the bottom of the screen, or after the fields when those overflow it. */
  footer?: ReactNode;
}

export function FormScreen({ children, header, footer }: FormScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.fields}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
