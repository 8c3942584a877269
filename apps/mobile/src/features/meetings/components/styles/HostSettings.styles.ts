import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  });
