import type { ReactNode } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '@/platform/dateTimePicker';
import { formatWallClock, parseWallClock } from '@/shared/utils/wallClock';
import { fonts } from '@/theme';

function Picker({ mode, label, value, isDark, onChange }: DateTimePickerProps): ReactNode {
  const wallClock = formatWallClock(value);
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={wallClock[mode]}
      onChange={({ target }) =>
        target.value && onChange(parseWallClock({ ...wallClock, [mode]: target.value }))
      }
      style={{
        padding: 24,
        border: 0,
        background: 'none',
        font: `24px ${fonts.medium}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
