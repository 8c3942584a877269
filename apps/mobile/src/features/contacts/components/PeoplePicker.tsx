import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Avatar, Icon, SelectionMark, Text, Touchable } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';
import { getFirstName } from '@/shared/utils';
import { spacing, useStyles } from '@/theme';

import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';
import { createStyles } from './styles/PeoplePicker.styles';

interface PeoplePickerProps {
  selected: Profile[];
  onChange: (selected: Profile[]) => void;
  excludedIds?: readonly string[];
  maxCount?: number;
}

export function PeoplePicker({
  selected,
  onChange,
  excludedIds,
  maxCount = Infinity,
}: PeoplePickerProps): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  const { showToast } = useToast();
  const selectedIds = new Set(selected.map(({ id }) => id));

  const togglePerson = (profile: Profile): void => {
    if (selectedIds.has(profile.id)) onChange(selected.filter(({ id }) => id !== profile.id));
    else if (selected.length >= maxCount) showToast(t('picker.limit', { count: maxCount }));
    else onChange([profile, ...selected]);
  };

  return (
    <PeopleList
      excludedIds={excludedIds}
      renderPerson={(profile) => (
        <PersonRow
          profile={profile}
          role="checkbox"
          aria-checked={selectedIds.has(profile.id)}
          trailing={<SelectionMark variant="check" isSelected={selectedIds.has(profile.id)} />}
          onPress={() => togglePerson(profile)}
        />
      )}
    >
      {selected.length > 0 && (
        <FlatList
          horizontal
          data={selected}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipList}
          contentContainerStyle={styles.chips}
          renderItem={({ item }) => (
            <Touchable
              aria-label={t('picker.remove', { name: item.displayName })}
              hitSlop={spacing.xs}
              onPress={() => togglePerson(item)}
              style={styles.chip}
            >
              <Avatar name={item.displayName} size={28} />
              <Text variant="label">{getFirstName(item.displayName)}</Text>
              <Icon name="close" size={16} color="textMuted" />
            </Touchable>
          )}
        />
      )}
    </PeopleList>
  );
}
