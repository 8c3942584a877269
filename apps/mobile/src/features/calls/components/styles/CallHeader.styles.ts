import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
    titles: { flex: 1, marginHorizontal: spacing.xs },
    statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    status: { fontVariant: ['tabular-nums'] },
  });
