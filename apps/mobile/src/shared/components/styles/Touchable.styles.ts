import { StyleSheet } from 'react-native';

import { opacity, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    opacity: { opacity: opacity.pressed },
    highlight: { backgroundColor: colors.pressed },
    disabled: { opacity: opacity.disabled },
  });
