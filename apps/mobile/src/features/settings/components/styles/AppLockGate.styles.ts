import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    content: { flex: 1 },
    logoCover: { alignItems: 'center', justifyContent: 'center' },
  });
