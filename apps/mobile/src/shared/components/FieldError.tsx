import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { useLiveRegion } from '../hooks/useLiveRegion';
import { Icon } from './Icon';
import { createStyles } from './styles/FieldError.styles';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useStyles(createStyles);
  useLiveRegion(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={15} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
