import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    returnButton: {
      position: 'absolute',
      top: 64,
      end: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.successFill,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    status: { fontVariant: ['tabular-nums'] },
  });
