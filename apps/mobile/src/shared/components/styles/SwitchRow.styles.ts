import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { width: 51, padding: 2, borderRadius: radii.full, backgroundColor: colors.control },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: 27,
      height: 27,
      borderRadius: radii.full,
      backgroundColor: colors.onFill,
      boxShadow: `0 1px 4px ${colors.shadow}`,
    },
  });
