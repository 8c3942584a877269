import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/ProgressBar.styles';

interface ProgressBarProps {
  /** In 0..1. */
  fraction: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
