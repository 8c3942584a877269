import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { padding: 14, borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg },
    highlighted: { borderColor: colors.primary },
  });
