import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: spacing.lg,
      end: spacing.lg,
      alignItems: 'center',
      paddingTop: 6,
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.text,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    message: { flexShrink: 1 },
  });
