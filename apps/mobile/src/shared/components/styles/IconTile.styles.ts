import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
  });
