import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, useStyles } from '@/theme';

import { createStyles } from './styles/Skeleton.styles';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = radii.sm }: SkeletonProps): ReactNode {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { width, height, borderRadius: radius }, animatedStyle]} />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  variant?: 'row' | 'card';
}

export function SkeletonList({ rowCount = 6, variant = 'row' }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) =>
        variant === 'card' ? (
          <Skeleton key={index} height={sizes.listRow} radius={radii.lg} />
        ) : (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.full} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}
