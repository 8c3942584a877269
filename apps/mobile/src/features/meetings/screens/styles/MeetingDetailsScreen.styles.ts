import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    content: { paddingBottom: spacing.xl },
    block: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  });
