import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: 9, paddingBottom: 6 },
    label: { fontSize: 11 },
    indicator: {
      position: 'absolute',
      top: 0,
      width: 58,
      height: 2,
      backgroundColor: colors.primary,
    },
    badge: {
      position: 'absolute',
      top: 3,
      start: '54%',
      borderWidth: 2,
      borderColor: colors.background,
      paddingHorizontal: spacing.xs,
    },
  });
