import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    text: { flexShrink: 1, maxWidth: '100%' },
    largeEmoji: { fontSize: 36, lineHeight: 46 },
    link: { textDecorationLine: 'underline' },
  });
