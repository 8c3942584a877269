import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
