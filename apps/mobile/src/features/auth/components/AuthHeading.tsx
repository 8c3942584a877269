import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/AuthHeading.styles';

interface AuthHeadingProps {
  title: string;
  message: string;
  graphic?: ReactNode;
}

export function AuthHeading({ title, message, graphic }: AuthHeadingProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      {graphic ? <View style={styles.graphic}>{graphic}</View> : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
