import { StyleSheet } from 'react-native';

import { radii, sizes, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', justifyContent: 'space-between' },
    reaction: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.full,
    },
    selected: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.primaryTint },
    emoji: { fontSize: 26, lineHeight: 34 },
  });
