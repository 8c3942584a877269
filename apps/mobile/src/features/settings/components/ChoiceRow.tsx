import { useState, type ReactNode } from 'react';

import { ListRow, OptionSheet, type IconName, type SheetOption } from '@/shared/components';
import { useToast } from '@/shared/hooks';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  description?: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => Promise<void>;
}

/** A settings row that displays its current option and opens a picker. */
export function ChoiceRow<Value>({
  icon,
  onSelect,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(value) => onSelect(value).catch(showError)}
      />
    </>
  );
}
