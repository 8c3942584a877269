import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/CountBadge.styles';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, isMuted = false, style }: CountBadgeProps): ReactNode {
  const styles = useStyles(createStyles);
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isMuted && styles.muted, style]}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
