import { StyleSheet } from 'react-native';

import { radii } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  });
