import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    card: { gap: spacing.md, marginHorizontal: spacing.lg },
    pinRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    pin: { letterSpacing: 3 },
  });
