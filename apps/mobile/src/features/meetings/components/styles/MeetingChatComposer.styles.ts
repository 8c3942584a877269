import { StyleSheet } from 'react-native';

import { getInputAlignment } from '@/shared/utils/getInputAlignment';
import { fonts, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    composer: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      textAlign: getInputAlignment(),
    },
  });
