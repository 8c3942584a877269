import { StyleSheet } from 'react-native';

import { fonts, radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: 20,
      paddingHorizontal: spacing.xs,
      paddingVertical: 22,
      borderRadius: radii.xl,
      backgroundColor: colors.secureTint,
    },
    qrCode: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.onFill },
    lines: { alignSelf: 'stretch', gap: spacing.sm },
    line: { fontFamily: fonts.medium, fontVariant: ['tabular-nums'] },
  });
