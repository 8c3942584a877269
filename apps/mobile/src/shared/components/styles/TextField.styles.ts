import { StyleSheet } from 'react-native';

import { getInputAlignment } from '@/shared/utils/getInputAlignment';
import { fonts, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: 6 },
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.textMuted },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control - 2,
      paddingHorizontal: spacing.lg,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
      textAlign: getInputAlignment(),
    },
    multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
    trailing: { paddingEnd: spacing.lg },
    passwordToggle: { marginEnd: spacing.xs },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    message: { flexGrow: 1, flexBasis: 100 },
  });
