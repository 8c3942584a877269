import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: { backgroundColor: colors.surface },
    notice: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
    warning: { backgroundColor: colors.warningTint },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  });
