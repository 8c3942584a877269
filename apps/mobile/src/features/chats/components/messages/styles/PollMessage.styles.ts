import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    poll: { width: 250, maxWidth: '100%' },
    option: { flexDirection: 'row', gap: 6, minHeight: sizes.touchTarget, paddingVertical: 6 },
    result: { flex: 1, gap: spacing.xs, paddingTop: 1 },
    labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    optionText: { flex: 1 },
  });
