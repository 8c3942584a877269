import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.elevated,
      pointerEvents: 'none',
    },
    covered: { opacity: 0 },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: spacing.sm,
      marginBottom: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.border,
    },
    title: { paddingHorizontal: spacing.lg, marginBottom: spacing.md },
    padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  });
