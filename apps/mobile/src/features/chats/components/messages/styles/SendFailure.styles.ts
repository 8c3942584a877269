import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    failure: { maxWidth: '78%', minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  });
