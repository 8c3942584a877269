import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs, pointerEvents: 'none' },
    hangUp: { transform: [{ rotate: '135deg' }] },
  });
