import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    hidden: { opacity: 0, pointerEvents: 'none' },
    logoCover: { alignItems: 'center', justifyContent: 'center' },
  });
