import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    messages: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
