import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '@/shared/hooks';
import type { RoomDevice } from '@/shared/services/api/roomDevices';

const QUERY_KEY = ['roomDevices'];
// A device goes offline by not sending heartbeats, which causes no event.
const POLL_INTERVAL_MS = 5000;

export function useRoomDevices({ isPolling = false } = {}): UseQueryResult<RoomDevice[]> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.roomDevices.listDevices(),
    refetchInterval: ({ state }) => isPolling && state.data !== undefined && POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useRefreshRoomDevices(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY, refetchType: 'all' });
}
