import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: 10, padding: spacing.xl, paddingTop: spacing.sm },
  });
