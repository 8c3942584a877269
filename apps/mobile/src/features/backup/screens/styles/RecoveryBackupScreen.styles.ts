import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({ note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
