import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      minHeight: sizes.listRow,
      paddingStart: spacing.lg,
      paddingVertical: spacing.sm,
    },
    texts: { flex: 1 },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
  });
