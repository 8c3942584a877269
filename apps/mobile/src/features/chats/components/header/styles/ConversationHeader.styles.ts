import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 60 },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
  });
