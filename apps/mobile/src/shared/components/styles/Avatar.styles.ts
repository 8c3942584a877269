import { StyleSheet } from 'react-native';

import { fonts, radii } from '@/theme';

export const createStyles = () =>
  StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    initials: { fontFamily: fonts.semibold },
  });
