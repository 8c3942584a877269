import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    shortcut: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 80,
      padding: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.primaryTint,
    },
    primary: { backgroundColor: colors.primary },
  });
