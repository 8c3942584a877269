import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xl,
    },
    title: { marginTop: spacing.sm },
    message: { maxWidth: 300 },
    actions: { minWidth: 200, gap: spacing.md, marginTop: spacing.md },
  });
