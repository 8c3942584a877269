import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    field: { minHeight: sizes.control, paddingHorizontal: spacing.lg, gap: spacing.sm },
    value: { flex: 1 },
  });
