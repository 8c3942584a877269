import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    content: { paddingBottom: spacing.sm },
    scrollButton: {
      position: 'absolute',
      end: spacing.md,
      bottom: spacing.md,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  });
