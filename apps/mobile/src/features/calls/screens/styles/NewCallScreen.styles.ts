import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  });
