import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    window: { position: 'absolute', backgroundColor: colors.background },
    minimised: { borderRadius: radii.lg, boxShadow: `0 4px 16px ${colors.shadow}` },
    hidden: { opacity: 0, width: 0, height: 0, pointerEvents: 'none' },
    // Video lies above the tiles' placeholders (0) and below their labels (2).
    surface: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'none' },
    dragArea: { ...StyleSheet.absoluteFill, zIndex: 3 },
    returnButton: {
      flex: 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.lg,
    },
  });
