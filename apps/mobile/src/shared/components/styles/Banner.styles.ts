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
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    // The action moves below the texts when it would leave them less than this basis.
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  });
