import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
    },
    label: { flexShrink: 1 },
  });
