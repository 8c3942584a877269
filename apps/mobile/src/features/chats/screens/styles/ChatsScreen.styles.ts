import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    controls: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 6 },
    filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
