import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import {
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  Screen,
  SectionHeader,
  SkeletonList,
  TabHeader,
} from '@/shared/components';
import { useAppNavigation, useIsOnline } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { MeetingCard } from '../components/MeetingCard';
import { MeetingShortcuts } from '../components/MeetingShortcuts';
import { useMeetingList } from '../hooks/useMeetingQueries';
import { groupMeetings } from '../utils/groupMeetings';
import { createStyles } from './styles/MeetingsScreen.styles';

export function MeetingsScreen(): ReactNode {
  const { t } = useTranslation(['meetings', 'common', 'rooms']);
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const upcoming = useMeetingList('upcoming');
  const past = useMeetingList('past');
  const refresh = useMutation({
    mutationFn: () => Promise.all([upcoming.refetch(), past.refetch()]),
  });
  // Past meetings alone would suggest that nothing is scheduled.
  const isUpcomingComplete = upcoming.data !== undefined && !upcoming.hasNextPage;
  const sections = groupMeetings(upcoming.data ?? [], isUpcomingComplete ? (past.data ?? []) : []);

  function loadNextPage(): void {
    const query = upcoming.hasNextPage ? upcoming : past;
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactNode {
    const error = upcoming.error ?? past.error;
    if (error) return <ErrorState error={error} onRetry={refresh.mutate} />;
    if (upcoming.isPending || past.isPending) return <SkeletonList variant="card" rowCount={4} />;
    return (
      <EmptyState
        icon="videocam-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }

  const roomDevicesButton = (
    <IconButton
      icon="tv-outline"
      label={t('rooms:title')}
      onPress={() => navigation.navigate('RoomDevices')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common:tabs.Meetings')} actions={roomDevicesButton} />}>
      <OfflineBanner isOffline={!isOnline} message={t('offline')} />
      <MeetingShortcuts isOnline={isOnline} />
      {sections.length === 0 ? (
        renderPlaceholder()
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={(meeting) => meeting.id}
          renderSectionHeader={({ section }) => (
            <SectionHeader title={section.title} style={styles.sectionHeader} />
          )}
          renderItem={({ item }) => <MeetingCard meeting={item} nowMs={upcoming.dataUpdatedAt} />}
          stickySectionHeadersEnabled={false}
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}
