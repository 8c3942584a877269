import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, useStyles, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/Tag.styles';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, icon, tone = 'secure', style }: TagProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
