import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    placeholder: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    labels: {
      flex: 1,
      alignItems: 'flex-start',
      padding: 6,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.lg,
    },
    highlighted: { borderColor: colors.success },
    hand: { padding: 6, borderRadius: radii.full, backgroundColor: colors.warningTint },
    nameTag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      marginTop: 'auto',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.scrim,
    },
    name: { flexShrink: 1 },
    role: { flexShrink: 0 },
  });
