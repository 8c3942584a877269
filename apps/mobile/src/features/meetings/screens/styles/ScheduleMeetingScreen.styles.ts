import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    column: { flex: 1, minWidth: 120 },
    switches: { marginHorizontal: -spacing.lg },
  });
