import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { sizes, useStyles, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/IconButton.styles';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  size = sizes.touchTarget,
  iconSize,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
