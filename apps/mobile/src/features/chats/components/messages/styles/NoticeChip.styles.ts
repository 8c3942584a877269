import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingTop: 10,
      paddingBottom: spacing.xs,
    },
    chip: {
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.incomingBubble,
    },
    warning: { backgroundColor: colors.warningTint },
    action: { textDecorationLine: 'underline' },
  });
