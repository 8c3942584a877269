import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet, type SheetProps } from './Sheet';
import { createStyles } from './styles/OptionSheet.styles';
import { Text } from './Text';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  title: string;
  description?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value>({
  description,
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Sheet {...sheetProps}>
      {description ? (
        <Text variant="small" color="textMuted" style={styles.description}>
          {description}
        </Text>
      ) : null}
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            isDisabled={option.isDisabled}
            trailing={<SelectionMark isSelected={option.value === value} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
