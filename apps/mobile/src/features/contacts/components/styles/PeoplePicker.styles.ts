import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chipList: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      padding: spacing.xs,
      paddingEnd: 10,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });
