import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SelectField, Sheet } from '@/shared/components';
import { usePlatform } from '@/shared/hooks';
import { formatLongDay, formatTime } from '@/shared/utils';
import { formatWallClock, parseWallClock } from '@/shared/utils/wallClock';
import { useTheme } from '@/theme';

import type { ScheduleValues } from '../hooks/useScheduleForm';

interface StartFieldProps {
  control: Control<ScheduleValues>;
  mode: 'date' | 'time';
}

export function StartField({ control, mode }: StartFieldProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const { isDark, colors } = useTheme();
  const { Picker, presentation } = usePlatform().dateTimePicker;
  const [date, time] = useWatch({ control, name: ['start_date', 'start_time'] });
  const {
    field: { onChange },
    fieldState,
  } = useController({ control, name: `start_${mode}` });
  const [isOpen, setIsOpen] = useState(false);
  const value = parseWallClock({ date, time });
  const label = t(`schedule.${mode}`);
  const closePicker = (): void => setIsOpen(false);

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={value}
      isDark={isDark}
      accentColor={colors.primary}
      onDismiss={closePicker}
      onChange={(selected) => {
        if (presentation === 'dialog') closePicker();
        onChange(formatWallClock(selected)[mode]);
      }}
    />
  );
  return (
    <>
      <SelectField
        label={label}
        value={mode === 'date' ? formatLongDay(value) : formatTime(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet isOpen={isOpen} onClose={closePicker} title={label} isPadded>
          {picker}
          <Button label={t('common:actions.done')} onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
