import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    content: { flex: 1 },
  });
