import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountServices, useToast } from '@/shared/hooks';
import type { Call } from '@/shared/services/calls';

import { isMissedCall } from '../utils/history';

export const HISTORY_FILTERS = ['all', 'missed'] as const;
export const CALLS_QUERY_KEY = ['calls'];
const SEEN_UNTIL_KEY = 'callsSeenUntil';

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export function useCallHistory(filter: HistoryFilter): UseInfiniteQueryResult<Call[]> {
  const { api } = useAccountServices();
  return useInfiniteQuery({
    queryKey: [...CALLS_QUERY_KEY, filter],
    queryFn: ({ pageParam }) => api.calls.listCalls({ filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}

/** Counts the missed calls since the Calls tab was last open. */
export function useUnseenMissedCallCount(): number {
  const { keyValueStore, userId } = useAccountServices();
  const { data: calls = [] } = useCallHistory('all');
  const { data: seenUntilMs = Infinity } = useQuery({
    queryKey: [SEEN_UNTIL_KEY],
    queryFn: async () => Number(await keyValueStore.get(SEEN_UNTIL_KEY)),
  });
  return calls.filter(
    (call) => isMissedCall(call, userId) && Date.parse(call.created_at) > seenUntilMs,
  ).length;
}

export function useMarkCallsSeen(): void {
  const { keyValueStore } = useAccountServices();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const isFocused = useIsFocused();
  const newestCallTime = useCallHistory('all').data?.[0]?.created_at;

  useEffect(() => {
    if (!isFocused || !newestCallTime) return;
    keyValueStore
      .set(SEEN_UNTIL_KEY, String(Date.parse(newestCallTime)))
      .then(() => queryClient.invalidateQueries({ queryKey: [SEEN_UNTIL_KEY] }))
      .catch(showError);
  }, [isFocused, keyValueStore, newestCallTime, queryClient, showError]);
}
