import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { useStyles } from '@/theme';

import type { MessageDescription } from '../utils/describeMessage';
import { createStyles } from './styles/QuoteBlock.styles';

export function QuoteBlock({
  title,
  icon,
  text,
}: MessageDescription & { title?: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.quote}>
      <View style={styles.accent} />
      {title ? (
        <Text variant="captionStrong" color="onQuote" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      <View style={styles.summary}>
        {icon && <Icon name={icon} size={13} color="textMuted" />}
        <Text variant="caption" numberOfLines={2} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}
