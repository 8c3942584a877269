import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 20,
      minHeight: 20,
      paddingHorizontal: 6,
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
    muted: { backgroundColor: colors.textMuted },
  });
