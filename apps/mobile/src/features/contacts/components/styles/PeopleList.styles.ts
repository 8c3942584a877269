import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    container: { flex: 1 },
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    error: { margin: spacing.lg },
  });
