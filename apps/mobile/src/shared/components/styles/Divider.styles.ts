import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
    inset: { height: StyleSheet.hairlineWidth, marginStart: 80, backgroundColor: colors.border },
    section: { height: spacing.sm, backgroundColor: colors.surface },
  });
