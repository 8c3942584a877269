import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    heading: { flexDirection: 'row', gap: spacing.sm },
    speaker: { flexShrink: 1 },
  });
