import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    files: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    card: { padding: 0, overflow: 'hidden' },
  });
