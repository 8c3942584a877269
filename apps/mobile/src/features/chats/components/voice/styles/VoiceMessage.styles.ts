import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    content: { gap: 3, width: 230, maxWidth: '100%' },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.xxs,
    },
    track: { flex: 1, height: 36 },
    rate: { alignItems: 'flex-end', minWidth: 26 },
  });
