import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    summary: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
  });
