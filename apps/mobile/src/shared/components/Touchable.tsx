import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `opacity` suits buttons and `highlight` suits full-width rows. */
  feedback?: 'opacity' | 'highlight';
}

/** A `Pressable` with the button role and the pressed and disabled appearance. */
export function Touchable({
  style,
  feedback = 'opacity',
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
