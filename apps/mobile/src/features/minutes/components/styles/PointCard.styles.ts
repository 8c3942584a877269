import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    flaggedCard: { backgroundColor: colors.warningTint, borderColor: colors.warningTint },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
    original: { borderStartWidth: 2, borderColor: colors.border, paddingStart: spacing.sm },
  });
