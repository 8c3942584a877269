import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
    dialog: {
      width: '100%',
      maxWidth: 340,
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.xl,
      backgroundColor: colors.elevated,
    },
    actions: { gap: spacing.sm, marginTop: spacing.lg },
  });
