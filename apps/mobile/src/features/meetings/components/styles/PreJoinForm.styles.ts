import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    heading: { gap: spacing.xxs, marginTop: -spacing.lg },
  });
