import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: -5,
      marginBottom: spacing.xxs,
      marginHorizontal: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.incomingBubble,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
