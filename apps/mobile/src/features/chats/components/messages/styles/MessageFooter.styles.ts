import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 10 },
    status: { flexDirection: 'row', alignItems: 'center', gap: 3, marginStart: 'auto' },
    time: { fontSize: 11 },
  });
