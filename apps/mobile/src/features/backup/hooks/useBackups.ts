import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '@/shared/hooks';
import type { BackupInfo } from '@/shared/services/backup';

const QUERY_KEY = ['backups'];
const LOCK_POLL_INTERVAL_MS = 15_000;

export interface Backups {
  current: BackupInfo | undefined;
  earlier: BackupInfo[];
}

function groupBackups(backups: BackupInfo[]): Backups {
  return {
    current: backups.find(({ isCurrent }) => isCurrent),
    earlier: backups.filter(({ isCurrent }) => !isCurrent),
  };
}

export function useBackups(): UseQueryResult<Backups> {
  const { backup } = useAccountServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => backup.fetchBackups(),
    select: groupBackups,
    refetchInterval: ({ state }) =>
      state.data?.some(({ lockedUntil }) => lockedUntil) ? LOCK_POLL_INTERVAL_MS : false,
  });
}

export function useRefreshBackups(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
