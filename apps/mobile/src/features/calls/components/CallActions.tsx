import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text, type IconButtonProps } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/CallActions.styles';

const BUTTON_SIZE = 72;

export function CallActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles(createStyles).actions}>{children}</View>;
}

/** A round button with its label underneath. */
export function CallAction(buttonProps: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.action}>
      <View style={[styles.button, { height: BUTTON_SIZE }]}>
        <IconButton
          size={BUTTON_SIZE}
          iconSize={26}
          color="onFill"
          backgroundColor="control"
          {...buttonProps}
        />
      </View>
      <Text aria-hidden variant="small" color="textMuted" align="center">
        {buttonProps.label}
      </Text>
    </View>
  );
}

export const HANG_UP_BUTTON_PROPS = {
  icon: 'call',
  color: 'onFill',
  backgroundColor: 'dangerFill',
  style: { transform: [{ rotate: '135deg' }] },
} satisfies Partial<IconButtonProps>;
