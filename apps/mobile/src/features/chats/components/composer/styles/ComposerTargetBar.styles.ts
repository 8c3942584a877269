import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingStart: spacing.md,
      paddingEnd: 10,
      paddingTop: spacing.sm,
    },
    quote: { flex: 1 },
  });
