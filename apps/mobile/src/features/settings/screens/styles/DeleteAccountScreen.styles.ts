import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    effect: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xxs },
    effectText: { flex: 1 },
  });
