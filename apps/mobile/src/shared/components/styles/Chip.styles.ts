import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      justifyContent: 'center',
      minHeight: 32,
      paddingHorizontal: 14,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.primaryTint },
    label: { fontSize: 13 },
  });
