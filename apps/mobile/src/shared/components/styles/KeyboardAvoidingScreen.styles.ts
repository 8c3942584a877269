import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.background },
    footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
