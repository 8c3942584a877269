import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    quote: {
      gap: 1,
      paddingStart: 11,
      paddingEnd: spacing.sm,
      paddingVertical: 5,
      overflow: 'hidden',
      borderRadius: radii.sm,
      backgroundColor: colors.quote,
    },
    accent: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      start: 0,
      width: 3,
      backgroundColor: colors.primary,
    },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  });
