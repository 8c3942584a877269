import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tones, useStyles, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/IconTile.styles';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'secure',
  size = 48,
  isRound = false,
}: IconTileProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}
