import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.conversationBackground },
    unconfirmed: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 6,
      backgroundColor: colors.surface,
    },
  });
