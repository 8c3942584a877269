import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
