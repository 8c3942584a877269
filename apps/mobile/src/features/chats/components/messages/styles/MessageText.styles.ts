import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    text: { flexShrink: 1, maxWidth: '100%' },
    link: { textDecorationLine: 'underline' },
  });
