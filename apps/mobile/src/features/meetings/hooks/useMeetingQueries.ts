import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useAccountServices, useAppServices } from '@/shared/hooks';
import type {
  Meeting,
  MeetingAddress,
  MeetingDetails,
  MeetingPreview,
} from '@/shared/services/meetings';

// Participant counts change without an event to the list.
const UPCOMING_REFETCH_INTERVAL_MS = 30_000;

export const MEETINGS_QUERY_KEY = ['meetings'];

export function useMeetingList(period: 'upcoming' | 'past'): UseInfiniteQueryResult<Meeting[]> {
  const { api } = useAccountServices();
  return useInfiniteQuery({
    queryKey: [...MEETINGS_QUERY_KEY, period],
    queryFn: ({ pageParam }) => api.meetings.listMeetings({ period, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    refetchInterval: period === 'upcoming' && UPCOMING_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useMeetingDetails(meetingId: string): UseQueryResult<MeetingDetails> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: [...MEETINGS_QUERY_KEY, 'details', meetingId],
    queryFn: () => api.meetings.getMeeting(meetingId),
  });
}

export function useMeetingPreview(address: MeetingAddress): UseQueryResult<MeetingPreview> {
  const { meetings } = useAppServices();
  return useQuery({
    queryKey: ['meetingPreview', address],
    queryFn: () => meetings.lookUpMeeting(address),
    gcTime: 0,
    retry: false,
  });
}

export function useTimeZones(): UseQueryResult<string[]> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await api.meetings.listTimeZones()).time_zones,
    staleTime: Infinity,
  });
}
