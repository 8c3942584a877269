import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    video: { width: '100%', height: '100%' },
  });
