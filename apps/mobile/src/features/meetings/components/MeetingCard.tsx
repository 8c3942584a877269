import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Tag, Text, Touchable } from '@/shared/components';
import { useAccount, useAppNavigation, useIsOnline } from '@/shared/hooks';
import type { Meeting } from '@/shared/services/meetings';
import { formatDay } from '@/shared/utils';
import { useStyles } from '@/theme';

import {
  formatAttendance,
  formatRecurrence,
  formatTimeRange,
  joinDetails,
} from '../utils/formatMeeting';
import { createStyles } from './styles/MeetingCard.styles';

const JOIN_LEAD_TIME_MS = 10 * 60_000;

interface MeetingCardProps {
  meeting: Meeting;
  nowMs: number;
}

export function MeetingCard({ meeting, nowMs }: MeetingCardProps): ReactNode {
  const { t } = useTranslation(['meetings', 'minutes']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isHost = useAccount().id === meeting.host_id;
  const { id: meetingId, title, state } = meeting;
  const isLive = state === 'live';
  const isJoinable =
    isLive || (state === 'scheduled' && Date.parse(meeting.start_at) - nowMs < JOIN_LEAD_TIME_MS);
  const hasMinutes = meeting.has_minutes && meeting.has_attended;
  const summary =
    state === 'ended'
      ? joinDetails(formatDay(meeting.started_at ?? meeting.start_at), formatAttendance(meeting))
      : joinDetails(formatTimeRange(meeting), isHost ? t('list.youHost') : meeting.host_name);

  return (
    <Card isHighlighted={isLive} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('MeetingDetails', { meetingId })}
        style={styles.content}
      >
        <View style={styles.texts}>
          {isLive && (
            <View style={styles.liveRow}>
              <Icon name="ellipse" size={10} color="success" />
              <Text variant="captionStrong" color="success">
                {joinDetails(
                  t('list.live'),
                  meeting.connected_count > 0 &&
                    t('peopleCount', { count: meeting.connected_count }),
                )}
              </Text>
            </View>
          )}
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {summary}
          </Text>
          <MeetingTags meeting={meeting} />
        </View>
        {!isJoinable && !hasMinutes && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {isJoinable && (
        <Button
          size="small"
          label={t('list.join')}
          accessibilityLabel={t('list.joinTitle', { title })}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('PreJoin', { meetingId })}
          style={styles.button}
        />
      )}
      {hasMinutes && (
        <Button
          size="small"
          variant="secondary"
          label={t('minutes:title')}
          accessibilityLabel={t('minutes:openTitle', { title })}
          onPress={() => navigation.navigate('Minutes', { meetingId })}
          style={styles.button}
        />
      )}
    </Card>
  );
}

export function MeetingTags({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const isRecurring = meeting.recurrence !== 'none' && meeting.state !== 'ended';
  if (!meeting.e2ee && !isRecurring) return null;
  return (
    <View style={styles.tags}>
      {meeting.e2ee && <Tag icon="lock-closed" label={t('encrypted')} />}
      {isRecurring && <Tag tone="neutral" icon="repeat" label={formatRecurrence(meeting)} />}
    </View>
  );
}
