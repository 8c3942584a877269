import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    progress: { gap: spacing.xs, paddingTop: spacing.xs },
  });
