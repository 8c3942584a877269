import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      marginEnd: spacing.sm,
      paddingStart: spacing.md,
      paddingEnd: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.full,
      backgroundColor: colors.background,
    },
    heldField: { marginStart: spacing.sm, marginEnd: spacing.lg },
    draftField: { paddingStart: spacing.xs, paddingEnd: spacing.md },
    duration: { fontVariant: ['tabular-nums'] },
    cancelHint: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
  });
