import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    device: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxl },
    name: { marginTop: spacing.lg },
  });
