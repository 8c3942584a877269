import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    summary: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
    callButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    callButton: { flexGrow: 1 },
  });
