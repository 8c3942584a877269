import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    rows: { padding: 0, overflow: 'hidden' },
  });
