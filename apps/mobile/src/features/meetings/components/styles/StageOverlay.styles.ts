import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    foreground: { ...StyleSheet.absoluteFill, zIndex: 2, justifyContent: 'flex-end' },
    zoomButton: { position: 'absolute', end: spacing.sm },
    pager: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
  });
