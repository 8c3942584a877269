import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      paddingStart: spacing.xs,
      paddingEnd: 6,
    },
    tabHeader: { minHeight: 60, paddingStart: spacing.lg },
    title: { flex: 1 },
  });
