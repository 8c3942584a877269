import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  ListRow,
  SearchField,
  SelectField,
  SelectionMark,
  SkeletonList,
} from '@/shared/components';
import { useStyles } from '@/theme';

import { useTimeZones } from '../hooks/useMeetingQueries';
import type { ScheduleValues } from '../hooks/useScheduleForm';
import { filterTimeZones, getTimeZoneCity, getTimeZoneRegion } from '../utils/timeZones';
import { PickerModal } from './PickerModal';
import { createStyles } from './styles/TimeZoneField.styles';

function TimeZoneList({
  value,
  onSelect,
}: {
  value: string;
  onSelect: (timeZone: string) => void;
}): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { data: timeZones, error, refetch } = useTimeZones();
  const [search, setSearch] = useState('');
  if (!timeZones) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;

  const matches = filterTimeZones(timeZones, value, search);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('schedule.searchCity')}
          autoFocus
        />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon="globe-outline"
          title={t('schedule.noTimeZone')}
          message={t('schedule.noTimeZoneHint')}
        />
      ) : (
        <FlatList
          data={matches}
          keyExtractor={(timeZone) => timeZone}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <ListRow
              role="radio"
              aria-checked={item === value}
              title={getTimeZoneCity(item)}
              subtitle={getTimeZoneRegion(item)}
              trailing={<SelectionMark isSelected={item === value} />}
              onPress={() => onSelect(item)}
            />
          )}
        />
      )}
    </>
  );
}

export function TimeZoneField({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const { t } = useTranslation('meetings');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'time_zone' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedule.timeZone');

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        value={getTimeZoneCity(value)}
        icon="globe-outline"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal title={label} onClose={() => setIsOpen(false)}>
          <TimeZoneList value={value} onSelect={selectTimeZone} />
        </PickerModal>
      )}
    </>
  );
}
