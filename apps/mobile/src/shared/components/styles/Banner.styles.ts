import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.lg,
    },
    texts: { flex: 1 },
    action: { maxWidth: '35%' },
  });
