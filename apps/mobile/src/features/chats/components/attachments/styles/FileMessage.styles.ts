import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    content: { gap: 3, width: 230, maxWidth: '100%' },
    file: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 3 },
    details: { flex: 1 },
    name: { fontSize: 15 },
  });
