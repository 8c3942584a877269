import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 60,
      paddingHorizontal: spacing.xs,
    },
    titles: { flex: 1, paddingHorizontal: spacing.xs },
    status: { fontVariant: ['tabular-nums'] },
    tag: { alignSelf: 'center' },
    lock: {
      paddingHorizontal: spacing.sm,
      paddingVertical: 5,
      borderRadius: radii.sm,
      backgroundColor: colors.secureTint,
    },
  });
