import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.xs, width: 240, maxWidth: '100%' },
    preview: {
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: -spacing.sm,
      borderRadius: 13,
      backgroundColor: colors.control,
      overflow: 'hidden',
    },
    image: { position: 'absolute', inset: 0 },
    control: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.scrim },
    duration: {
      position: 'absolute',
      start: 6,
      bottom: 6,
      paddingHorizontal: 6,
      paddingVertical: spacing.xxs,
      borderRadius: radii.sm,
      backgroundColor: colors.scrim,
    },
  });
