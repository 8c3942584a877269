import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/Divider.styles';

interface DividerProps {
  /** `inset` starts after a list avatar, and `section` separates groups of settings. */
  variant?: 'line' | 'inset' | 'section';
}

export function Divider({ variant = 'line' }: DividerProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles[variant]} />;
}
