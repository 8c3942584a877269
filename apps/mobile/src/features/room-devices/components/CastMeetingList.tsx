import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeetingList } from '@/features/meetings';
import { translateError } from '@/i18n';
import { Banner, Button, ListRow, SkeletonList } from '@/shared/components';
import { useAccount } from '@/shared/hooks';
import type { Meeting } from '@/shared/services/meetings';
import { formatDayAndTime } from '@/shared/utils';
import { useStyles } from '@/theme';

import { createStyles } from './styles/DeviceSheets.styles';

export function CastMeetingList({
  onSelect,
}: {
  onSelect: (meetingId: string) => void;
}): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const account = useAccount();
  const query = useMeetingList('upcoming');

  function getRefusal(meeting: Meeting): string | undefined {
    if (meeting.e2ee) return t('cast.encrypted');
    const canCast = meeting.state === 'live' || meeting.host_id === account.id;
    return canCast ? undefined : t('errors.meeting_not_started');
  }

  function renderMeeting(meeting: Meeting): ReactNode {
    const refusal = getRefusal(meeting);
    const time = meeting.state === 'live' ? t('cast.live') : formatDayAndTime(meeting.start_at);
    return (
      <ListRow
        key={meeting.id}
        icon={meeting.e2ee ? 'lock-closed-outline' : 'calendar-outline'}
        title={meeting.title}
        subtitle={refusal ?? time}
        hasChevron={!refusal}
        onPress={refusal ? undefined : () => onSelect(meeting.id)}
      />
    );
  }

  if (query.isPending) return <SkeletonList rowCount={2} />;
  if (query.isLoadingError) {
    return (
      <Banner
        tone="warning"
        message={translateError(query.error)}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        style={styles.notice}
      />
    );
  }
  return (
    <>
      {query.data.length === 0 && (
        <Banner icon="calendar-outline" message={t('cast.empty')} style={styles.notice} />
      )}
      {query.data.map(renderMeeting)}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('cast.more')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
