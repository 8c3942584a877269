import { StyleSheet } from 'react-native';

import { fonts } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    panel: { height: 280 },
    keyboard: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
    header: { fontFamily: fonts.semibold },
  });
