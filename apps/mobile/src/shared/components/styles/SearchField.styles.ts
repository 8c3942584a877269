import { StyleSheet } from 'react-native';

import { getInputAlignment } from '@/shared/utils/getInputAlignment';
import { fonts, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: 14,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
      textAlign: getInputAlignment(),
    },
  });
