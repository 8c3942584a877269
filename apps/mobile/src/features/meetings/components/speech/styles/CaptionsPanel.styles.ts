import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

/** A name and three lines. It is fixed so that the video does not resize with each caption. */
export const LINES_HEIGHT = 82;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      marginHorizontal: spacing.sm,
      marginTop: spacing.sm,
      paddingTop: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    lines: {
      justifyContent: 'flex-end',
      overflow: 'hidden',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    actions: { flexDirection: 'row', justifyContent: 'space-between' },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    notice: { marginHorizontal: spacing.sm, marginTop: spacing.sm },
  });
