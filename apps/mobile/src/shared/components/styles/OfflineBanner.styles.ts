import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 7,
      backgroundColor: colors.warningTint,
    },
    message: { flexShrink: 1, fontSize: 13 },
  });
