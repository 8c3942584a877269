import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
