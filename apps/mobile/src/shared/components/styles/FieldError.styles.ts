import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    message: { flexShrink: 1 },
  });
