import { StyleSheet } from 'react-native';

import { type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { position: 'absolute', end: 20, bottom: 20, boxShadow: `0 4px 12px ${colors.shadow}` },
  });
