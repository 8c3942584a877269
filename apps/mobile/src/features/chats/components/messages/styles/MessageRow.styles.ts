import { StyleSheet } from 'react-native';

import { opacity, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { alignItems: 'flex-start', paddingHorizontal: spacing.md, paddingVertical: 1 },
    ownRow: { alignItems: 'flex-end' },
    firstOfCluster: { marginTop: 5 },
    highlighted: { backgroundColor: colors.warningTint },
    unreadDivider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    unreadLine: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: opacity.disabled },
  });
