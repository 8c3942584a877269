import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { OptionSheet, SelectField, type SheetOption } from '@/shared/components';

interface FormOptionFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  options: SheetOption<FieldPathValue<Values, Name>>[];
}

export function FormOptionField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  options,
}: FormOptionFieldProps<Values, Name>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <>
      <SelectField label={label} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
