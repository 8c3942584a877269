import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    quote: {
      gap: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: 5,
      borderStartWidth: 3,
      borderStartColor: colors.primary,
      borderRadius: radii.sm,
      backgroundColor: colors.quote,
    },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  });
