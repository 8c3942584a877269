import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/SectionHeader.styles';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeader({ title, style }: SectionHeaderProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={[styles.title, style]}>
      {title}
    </Text>
  );
}
