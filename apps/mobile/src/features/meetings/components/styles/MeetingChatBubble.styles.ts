import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '78%',
      gap: spacing.xxs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.lg,
    },
    incoming: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: radii.xs,
      backgroundColor: colors.surface,
    },
    outgoing: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: radii.xs,
      backgroundColor: colors.primaryTint,
    },
    time: { alignSelf: 'flex-end' },
  });
