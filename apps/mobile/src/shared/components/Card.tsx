import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/Card.styles';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function Card({
  isHighlighted = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={cardStyle} {...viewProps} />
  );
}
