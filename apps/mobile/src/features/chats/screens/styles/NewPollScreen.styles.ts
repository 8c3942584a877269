import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    addOption: { alignSelf: 'flex-start' },
    switchCard: { padding: 0, overflow: 'hidden' },
  });
