import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { I18nManager } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN =
  /^(chevron-(back|forward)|arrow-(back|forward|undo|redo)|send|log-out|exit)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && MIRRORED_STYLE}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
