import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    actions: { flexDirection: 'row', padding: spacing.xl, paddingBottom: spacing.xxl },
    action: { flex: 1, alignItems: 'center', gap: spacing.md },
    button: { justifyContent: 'center' },
  });
