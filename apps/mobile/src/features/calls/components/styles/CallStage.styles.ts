import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    stage: { ...StyleSheet.absoluteFill, zIndex: 0 },
    // Between the stage's placeholders and its labels.
    surface: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'none' },
  });
