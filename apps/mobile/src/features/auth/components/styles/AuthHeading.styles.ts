import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    heading: { gap: spacing.xs },
    graphic: { alignItems: 'flex-start', marginTop: spacing.sm, marginBottom: spacing.md },
  });
