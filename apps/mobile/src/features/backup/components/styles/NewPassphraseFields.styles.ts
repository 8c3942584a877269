import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    suggestion: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
      paddingStart: spacing.lg,
      paddingEnd: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.secureTint,
    },
    texts: { flex: 1, gap: spacing.xs },
    passphrase: { writingDirection: 'ltr' },
  });
