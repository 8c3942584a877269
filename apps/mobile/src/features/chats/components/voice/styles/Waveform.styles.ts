import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    waveform: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      pointerEvents: 'none',
    },
    bar: { width: 3, borderRadius: radii.full, backgroundColor: colors.textMuted, opacity: 0.5 },
    played: { backgroundColor: colors.primary, opacity: 1 },
  });
