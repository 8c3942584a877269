import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    body: { flex: 1, marginHorizontal: spacing.sm },
    summary: { flex: 1, zIndex: 1 },
    scrim: { borderRadius: radii.lg, backgroundColor: colors.scrim },
    notices: { gap: spacing.sm, padding: spacing.sm },
    toolbar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: spacing.xl },
  });
