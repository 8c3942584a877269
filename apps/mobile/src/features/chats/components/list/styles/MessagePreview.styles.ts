import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    sender: { flexShrink: 0, maxWidth: '40%' },
    text: { flexShrink: 1 },
  });
