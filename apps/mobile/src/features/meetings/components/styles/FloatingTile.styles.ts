import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    outline: {
      ...StyleSheet.absoluteFill,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.lg,
      boxShadow: `0 2px 12px ${colors.shadow}`,
    },
    dragged: { borderColor: colors.text, backgroundColor: colors.pressed },
  });
