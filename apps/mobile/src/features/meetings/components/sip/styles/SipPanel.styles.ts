import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  });
