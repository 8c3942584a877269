import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    media: { flex: 1 },
    download: { flex: 1, justifyContent: 'center', gap: spacing.xl, paddingHorizontal: 64 },
    details: { gap: spacing.xs, padding: spacing.lg },
  });
