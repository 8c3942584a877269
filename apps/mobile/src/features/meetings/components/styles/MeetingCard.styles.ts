import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      paddingVertical: 0,
    },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 130,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: 14,
    },
    button: { marginVertical: spacing.sm },
    texts: { flex: 1 },
    liveRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  });
