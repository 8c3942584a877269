import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
  });
