import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
    highlights: { gap: spacing.md, marginBottom: spacing.xs },
    highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    highlightText: { flex: 1 },
  });
