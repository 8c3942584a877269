import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function Picker({
  mode,
  label,
  value,
  isDark,
  accentColor,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const sharedProps = {
    mode,
    value,
    onDismiss,
    onValueChange: (_: unknown, date: Date) => onChange(date),
  };
  // Android's dialog mounts on each opening, and a new callback resets its selection to `value`.
  const [initialProps] = useState(sharedProps);
  if (Platform.OS === 'android') return <SystemPicker {...initialProps} />;
  return (
    <SystemPicker
      {...sharedProps}
      aria-label={label}
      display={IOS_DISPLAYS[mode]}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
