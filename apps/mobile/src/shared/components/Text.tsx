import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** React Native mirrors `left` and `right` in right-to-left layouts. */
  align?: 'auto' | 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  // Without an alignment, iOS follows the system's language instead of the app's layout direction.
  align = 'left',
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? maxFontScales.title : maxFontScales.content}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
