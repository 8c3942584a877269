import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.full,
    },
    regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
    small: { minHeight: 36, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.primaryTint },
    neutral: { backgroundColor: colors.control },
    danger: { backgroundColor: colors.dangerFill },
    text: { paddingHorizontal: spacing.md },
    link: { paddingHorizontal: 0 },
    label: { flexShrink: 1 },
  });
