import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PeoplePicker } from '@/features/contacts';
import { SelectField, Text } from '@/shared/components';
import { MAX_MEETING_INVITEE_COUNT } from '@/shared/utils/meetingLimits';
import { useStyles } from '@/theme';

import type { ScheduleValues } from '../hooks/useScheduleForm';
import { PickerModal } from './PickerModal';
import { createStyles } from './styles/InviteesField.styles';

export function InviteesField({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const {
    field: { value: invitees, onChange },
  } = useController({ control, name: 'invitees' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('schedule.invitees');
  const names = invitees.map((invitee) => invitee.displayName).join(', ');
  const summary = invitees.length > 2 ? t('peopleCount', { count: invitees.length }) : names;

  return (
    <>
      <SelectField
        label={label}
        value={summary || t('schedule.addPeople')}
        icon="person-add-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal title={label} onClose={() => setIsOpen(false)}>
          <PeoplePicker
            selected={invitees}
            onChange={onChange}
            maxCount={MAX_MEETING_INVITEE_COUNT}
          />
          <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
            {t('schedule.linkHint')}
          </Text>
        </PickerModal>
      )}
    </>
  );
}
