import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import {
  FormTextField,
  Header,
  KeyboardAvoidingScreen,
  SubmitButton,
  SwitchRow,
} from '@/shared/components';
import { useAccount } from '@/shared/hooks';
import type { MeetingDetails } from '@/shared/services/meetings';
import { formatDuration } from '@/shared/utils';
import { useStyles } from '@/theme';

import { FormOptionField } from '../components/FormOptionField';
import { InviteesField } from '../components/InviteesField';
import { MeetingLoader } from '../components/MeetingLoader';
import { StartField } from '../components/StartField';
import { TimeZoneField } from '../components/TimeZoneField';
import { RECURRENCES, useScheduleForm } from '../hooks/useScheduleForm';
import { createStyles } from './styles/ScheduleMeetingScreen.styles';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 480];
const OCCURRENCE_COUNTS = [2, 3, 4, 5, 6, 8, 10, 12, 20, 26, 52];

export function ScheduleMeetingScreen({ route }: ScreenProps<'ScheduleMeeting'>): ReactNode {
  const { t } = useTranslation('meetings');
  if (!route.params) return <ScheduleForm title={t('schedule.title')} />;
  const title = t('schedule.editTitle');
  return (
    <MeetingLoader meetingId={route.params.meetingId} title={title}>
      {(details) => <ScheduleForm title={title} details={details} />}
    </MeetingLoader>
  );
}

function ScheduleForm({ title, details }: { title: string; details?: MeetingDetails }): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const styles = useStyles(createStyles);
  const isWaitingRoomRequired = useAccount().policy.waiting_room_required;
  const form = useScheduleForm(details);
  const { control } = form;
  const isRecurring = useWatch({ control, name: 'recurrence' }) !== 'none';

  return (
    <KeyboardAvoidingScreen
      header={<Header title={title} />}
      footer={
        <SubmitButton form={form} label={t(details ? 'common:actions.save' : 'schedule.submit')} />
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormTextField
          control={control}
          name="title"
          label={t('schedule.name')}
          autoCapitalize="sentences"
          returnKeyType="done"
        />
        <StartField control={control} mode="date" />
        <View style={styles.columns}>
          <View style={styles.column}>
            <StartField control={control} mode="time" />
          </View>
          <View style={styles.column}>
            <FormOptionField
              control={control}
              name="duration_min"
              label={t('schedule.duration')}
              options={DURATIONS_MIN.map((value) => ({ value, label: formatDuration(value * 60) }))}
            />
          </View>
        </View>
        <TimeZoneField control={control} />
        {!details && (
          <FormOptionField
            control={control}
            name="recurrence"
            label={t('schedule.repeat')}
            options={RECURRENCES.map((value) => ({ value, label: t(`recurrence.${value}`) }))}
          />
        )}
        {!details && isRecurring && (
          <FormOptionField
            control={control}
            name="occurrence_count"
            label={t('schedule.endsAfter')}
            options={OCCURRENCE_COUNTS.map((count) => ({
              value: count,
              label: t('schedule.occurrences', { count }),
            }))}
          />
        )}
        <InviteesField control={control} />
        <View style={styles.switches}>
          <Controller
            control={control}
            name="e2ee"
            render={({ field }) => (
              <SwitchRow
                icon="lock-closed-outline"
                title={t('schedule.highSecurity')}
                subtitle={t('schedule.highSecurityHint')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="waiting_room"
            render={({ field }) => (
              <SwitchRow
                icon="hourglass-outline"
                title={t('schedule.waitingRoom')}
                subtitle={t(
                  isWaitingRoomRequired
                    ? 'schedule.waitingRoomRequired'
                    : 'schedule.waitingRoomHint',
                )}
                isDisabled={isWaitingRoomRequired}
                value={field.value || isWaitingRoomRequired}
                onValueChange={field.onChange}
              />
            )}
          />
          {Boolean(details?.following_occurrences.length) && (
            <Controller
              control={control}
              name="include_following"
              render={({ field }) => (
                <SwitchRow
                  icon="repeat"
                  title={t('schedule.includeFollowing')}
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}
