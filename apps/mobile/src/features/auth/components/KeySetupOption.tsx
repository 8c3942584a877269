import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, SelectionMark, Text, Touchable } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/KeySetupOption.styles';

interface KeySetupOptionProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect?: () => void;
  /** The option's fields, displayed while it is selected. */
  children?: ReactNode;
}

export function KeySetupOption({
  title,
  description,
  isSelected,
  onSelect,
  children,
}: KeySetupOptionProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Card isHighlighted={isSelected} style={styles.card}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.row}>
        <SelectionMark isSelected={isSelected} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        </View>
      </Touchable>
      {isSelected && children}
    </Card>
  );
}
