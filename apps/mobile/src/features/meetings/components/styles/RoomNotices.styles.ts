import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    notices: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  });
