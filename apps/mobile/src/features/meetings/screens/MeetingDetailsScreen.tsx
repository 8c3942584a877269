import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { PersonRow } from '@/features/contacts';
import {
  Button,
  Card,
  Header,
  IconButton,
  ListRow,
  OfflineBanner,
  Screen,
  SectionHeader,
  Text,
} from '@/shared/components';
import { useAccount, useAppNavigation, useIsOnline } from '@/shared/hooks';
import type { MeetingDetails } from '@/shared/services/meetings';
import { formatLongDay, formatTime } from '@/shared/utils';
import { toProfile } from '@/shared/utils/toProfile';
import { useStyles } from '@/theme';

import { InvitePanel } from '../components/InvitePanel';
import { MeetingTags } from '../components/MeetingCard';
import { MeetingLoader } from '../components/MeetingLoader';
import { useCancelMeeting } from '../hooks/useMeetingActions';
import { formatAttendance, formatTimeRange, joinDetails } from '../utils/formatMeeting';
import { getTimeZoneCity } from '../utils/timeZones';
import { createStyles } from './styles/MeetingDetailsScreen.styles';

export function MeetingDetailsScreen({ route }: ScreenProps<'MeetingDetails'>): ReactNode {
  const { t } = useTranslation('meetings');
  return (
    <MeetingLoader meetingId={route.params.meetingId} title={t('details.title')}>
      {(details) => <DetailsContent details={details} />}
    </MeetingLoader>
  );
}

function DetailsContent({ details }: { details: MeetingDetails }): ReactNode {
  const { t } = useTranslation(['meetings', 'common', 'minutes']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { meeting, invitees, following_occurrences: occurrences } = details;
  const meetingId = meeting.id;
  const cancelMeeting = useCancelMeeting(meetingId);
  const isEditable = useAccount().id === meeting.host_id && meeting.state === 'scheduled';
  const isElsewhere = meeting.time_zone !== Intl.DateTimeFormat().resolvedOptions().timeZone;

  const editButton = isEditable && (
    <IconButton
      icon="create-outline"
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate('ScheduleMeeting', { meetingId })}
    />
  );
  return (
    <Screen header={<Header title={t('details.title')} actions={editButton} />}>
      <OfflineBanner isOffline={!isOnline} message={t('offline')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.block}>
          <Text role="heading" variant="heading">
            {meeting.title}
          </Text>
          <MeetingTags meeting={meeting} />
        </View>
        <ListRow
          icon="calendar-outline"
          title={formatLongDay(meeting.start_at)}
          subtitle={joinDetails(
            formatTimeRange(meeting),
            isElsewhere &&
              t('details.timeZone', {
                time: details.start_time,
                timeZone: getTimeZoneCity(meeting.time_zone),
              }),
          )}
        />
        <ListRow icon="person-outline" title={t('hostedBy', { name: meeting.host_name })} />
        {meeting.has_minutes && meeting.has_attended && (
          <ListRow
            icon="document-text-outline"
            title={t('minutes:open')}
            hasChevron
            onPress={() => navigation.navigate('Minutes', { meetingId })}
          />
        )}
        {meeting.state === 'ended' ? (
          <ListRow
            icon="checkmark-done-outline"
            title={t(
              meeting.is_cancelled ? 'outcomes.meeting_cancelled' : 'outcomes.meeting_ended',
            )}
            subtitle={formatAttendance(meeting)}
          />
        ) : (
          <>
            <Button
              icon="videocam"
              label={t(isEditable ? 'details.start' : 'preJoin.join')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('PreJoin', { meetingId })}
              style={styles.block}
            />
            <Card style={styles.block}>
              <InvitePanel meeting={meeting} />
            </Card>
          </>
        )}
        {isEditable && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('cancel.action')}
            onPress={() => cancelMeeting(false)}
          />
        )}
        {isEditable && occurrences.length > 0 && (
          <ListRow
            isDestructive
            icon="trash-bin-outline"
            title={t('cancel.followingAction')}
            onPress={() => cancelMeeting(true)}
          />
        )}

        {invitees.length > 0 && (
          <SectionHeader title={joinDetails(t('schedule.invitees'), String(invitees.length))} />
        )}
        {invitees.map((invitee) => (
          <PersonRow key={invitee.id} profile={toProfile(invitee)} />
        ))}

        {occurrences.length > 0 && <SectionHeader title={t('details.nextDates')} />}
        {occurrences.map(({ id, start_at }) => (
          <ListRow
            key={id}
            title={formatLongDay(start_at)}
            value={formatTime(start_at)}
            hasChevron
            onPress={() => navigation.push('MeetingDetails', { meetingId: id })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
