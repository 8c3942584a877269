import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    block: { backgroundColor: colors.control },
    list: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 5 },
    lines: { flex: 1, gap: spacing.sm },
  });
