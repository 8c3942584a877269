import { StyleSheet } from 'react-native';

import { getInputAlignment } from '@/shared/utils/getInputAlignment';
import { fonts, spacing, typography, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      paddingStart: spacing.xs,
      paddingEnd: 10,
      paddingVertical: spacing.sm,
    },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      marginEnd: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 22,
      backgroundColor: colors.background,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 42,
      maxHeight: 132,
      paddingStart: spacing.lg,
      paddingTop: 11,
      paddingBottom: 11,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
      textAlign: getInputAlignment(),
    },
  });
