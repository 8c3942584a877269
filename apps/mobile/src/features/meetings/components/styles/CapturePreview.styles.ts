import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    preview: {
      flexGrow: 1,
      minHeight: 210,
      marginHorizontal: spacing.xl,
      overflow: 'hidden',
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    avatar: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
    controls: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingBottom: spacing.lg,
    },
  });
