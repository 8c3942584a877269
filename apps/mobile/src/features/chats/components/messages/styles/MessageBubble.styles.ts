import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bubble: {
      gap: 3,
      maxWidth: '78%',
      paddingHorizontal: 11,
      paddingVertical: 7,
      borderRadius: radii.lg,
    },
    incoming: { borderBottomStartRadius: radii.xs, backgroundColor: colors.incomingBubble },
    own: {
      borderBottomEndRadius: radii.xs,
      backgroundColor: colors.primaryTint,
      boxShadow: `0 1px 1px ${colors.shadow}`,
    },
    mediaBubble: { paddingTop: 3 },
    forwarded: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    missingContent: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
    missingText: { flexShrink: 1 },
  });
