import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState, Header, OfflineBanner, Screen, SkeletonList } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A scrolling screen with the loading, error and offline states of `query`. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Screen header={<Header title={title} />}>
      <OfflineBanner isOffline={!isOnline} />
      {query.isPending && <SkeletonList rowCount={3} />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.data !== undefined && <ScrollView>{children(query.data)}</ScrollView>}
    </Screen>
  );
}
