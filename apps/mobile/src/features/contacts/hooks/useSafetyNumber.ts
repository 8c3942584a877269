import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMessaging } from '@/shared/hooks';
import type { SafetyNumber } from '@/shared/services/messaging/models';

export function useSafetyNumber(userId: string): UseQueryResult<SafetyNumber> {
  const { contacts, subscribe } = useMessaging();
  const query = useQuery({
    queryKey: ['safetyNumber', userId],
    queryFn: () => contacts.getSafetyNumber(userId),
    // A cached number could belong to a key that has since been replaced.
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(
    () => subscribe(`contact:${userId}`, () => refetch({ cancelRefetch: false })),
    [subscribe, userId, refetch],
  );
  return query;
}
