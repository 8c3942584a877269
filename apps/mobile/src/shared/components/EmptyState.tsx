import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { createStyles } from './styles/EmptyState.styles';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}
