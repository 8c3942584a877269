import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
    },
    texts: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
    value: { maxWidth: '40%' },
  });
