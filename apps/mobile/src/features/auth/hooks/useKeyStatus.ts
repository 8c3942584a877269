import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '@/shared/hooks';
import type { KeyStatus } from '@/shared/services/messaging/keys/types';

export function useKeyStatus(): UseQueryResult<KeyStatus> {
  const { messaging } = useAccountServices();
  return useQuery({ queryKey: ['keyStatus'], queryFn: () => messaging.keys.fetchKeyStatus() });
}
