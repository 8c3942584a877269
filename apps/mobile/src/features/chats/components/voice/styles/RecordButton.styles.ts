import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
    held: { transform: [{ scale: 1.3 }] },
    lockHint: {
      position: 'absolute',
      bottom: 68,
      alignItems: 'center',
      gap: spacing.sm,
      width: sizes.touchTarget,
      paddingVertical: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.incomingBubble,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  });
