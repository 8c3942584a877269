import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      minHeight: sizes.listRow,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    lines: { flex: 1, gap: spacing.xxs },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
    time: { flexShrink: 0, marginStart: 'auto', paddingStart: spacing.sm },
    preview: { flex: 1, paddingEnd: spacing.xs },
  });
