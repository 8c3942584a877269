import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
