import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    avatar: { alignItems: 'center' },
    details: { marginHorizontal: -spacing.lg },
  });
