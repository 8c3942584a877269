import { StyleSheet } from 'react-native';

import { type Theme } from '@/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    room: { flex: 1, backgroundColor: colors.background },
    stageArea: { flex: 1, minHeight: 120 },
    notices: { flexGrow: 0 },
  });
