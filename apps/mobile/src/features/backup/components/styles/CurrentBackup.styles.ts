import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    status: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
    action: { alignSelf: 'stretch', marginTop: spacing.sm },
  });
