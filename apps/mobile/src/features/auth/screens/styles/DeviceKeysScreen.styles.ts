import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    // Cancels the list's own margin, since the form already has one.
    skeleton: { marginHorizontal: -spacing.lg },
  });
