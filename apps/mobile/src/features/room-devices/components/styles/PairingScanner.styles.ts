import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  });
