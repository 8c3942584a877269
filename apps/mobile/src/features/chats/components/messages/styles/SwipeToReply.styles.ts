import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    icon: { position: 'absolute', top: 0, bottom: 0, start: spacing.lg, justifyContent: 'center' },
  });
