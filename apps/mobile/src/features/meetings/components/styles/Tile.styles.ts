import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    placeholder: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    labels: {
      flex: 1,
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      padding: 6,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.lg,
    },
    highlighted: { borderColor: colors.success },
    badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
    hand: { padding: 6, borderRadius: radii.full, backgroundColor: colors.warningTint },
    tag: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.scrim,
    },
    name: { flexShrink: 1 },
    role: { flexShrink: 0 },
  });
