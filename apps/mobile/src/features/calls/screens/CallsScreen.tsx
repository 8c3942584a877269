import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useNotificationPermission } from '@/features/notifications';
import {
  Banner,
  Chip,
  EmptyState,
  ErrorState,
  FLOATING_BUTTON_INSET,
  FloatingButton,
  OfflineBanner,
  Screen,
  SkeletonList,
  TabHeader,
} from '@/shared/components';
import { useAccountServices, useAppNavigation, useIsOnline } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { HistoryRow } from '../components/HistoryRow';
import {
  HISTORY_FILTERS,
  useCallHistory,
  useMarkCallsSeen,
  type HistoryFilter,
} from '../hooks/useCallHistory';
import { groupCalls } from '../utils/history';
import { createStyles } from './styles/CallsScreen.styles';

function CallHistory({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation('calls');
  const { userId } = useAccountServices();
  const history = useCallHistory(filter);
  const refresh = useMutation({ mutationFn: () => history.refetch() });

  if (history.isPending) return <SkeletonList />;
  if (!history.data) return <ErrorState error={history.error} onRetry={refresh.mutate} />;
  if (history.data.length === 0) {
    return (
      <EmptyState
        icon="call-outline"
        title={t(`history.${filter}.emptyTitle`)}
        message={t(`history.${filter}.emptyMessage`)}
      />
    );
  }
  return (
    <FlatList
      data={groupCalls(history.data, userId)}
      keyExtractor={({ call }) => call.id}
      renderItem={({ item }) => <HistoryRow {...item} />}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_INSET }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
    />
  );
}

export function CallsScreen(): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { isDenied, enableNotifications } = useNotificationPermission();
  const [selectedFilter, setSelectedFilter] = useState<HistoryFilter>('all');
  useMarkCallsSeen();

  return (
    <Screen header={<TabHeader title={t('common:tabs.Calls')} />}>
      <OfflineBanner isOffline={!isOnline} message={t('offline')} />
      {isDenied && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('notifications.warning')}
          action={{ label: t('notifications.enable'), onPress: enableNotifications }}
          style={styles.warning}
        />
      )}
      <View role="radiogroup" style={styles.filters}>
        {HISTORY_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`history.${filter}.label`)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </View>
      <CallHistory key={selectedFilter} filter={selectedFilter} />
      <FloatingButton
        icon="call-outline"
        label={t('newCall')}
        onPress={() => navigation.navigate('NewCall')}
      />
    </Screen>
  );
}
