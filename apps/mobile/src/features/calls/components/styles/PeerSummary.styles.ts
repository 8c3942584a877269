import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    summary: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xl,
    },
    name: { alignSelf: 'stretch', marginTop: spacing.md },
    status: { fontVariant: ['tabular-nums'] },
  });
