import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      borderRadius: radii.xl,
      backgroundColor: colors.scrim,
      overflow: 'hidden',
    },
    camera: { flex: 1 },
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      padding: spacing.lg,
      pointerEvents: 'none',
    },
    frame: {
      width: 220,
      height: 220,
      borderWidth: 3,
      borderColor: colors.onFill,
      borderRadius: radii.xl,
    },
    hint: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.scrim,
    },
  });
