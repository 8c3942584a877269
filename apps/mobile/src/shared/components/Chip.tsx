import type { ReactNode } from 'react';

import { useStyles } from '@/theme';

import { createStyles } from './styles/Chip.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a row of mutually exclusive filters. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={6}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="smallStrong" color={isSelected ? 'primary' : 'textMuted'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
