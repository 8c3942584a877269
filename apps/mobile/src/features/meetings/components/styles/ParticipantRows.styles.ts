import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.md,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    menuSlot: { width: sizes.touchTarget, marginEnd: -spacing.md },
  });
