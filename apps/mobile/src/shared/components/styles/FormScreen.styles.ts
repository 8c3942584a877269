import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
    fields: { flexGrow: 1, gap: spacing.lg },
    footer: { gap: spacing.sm, paddingTop: spacing.xl },
  });
