import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountServices, useAppServices } from '@/shared/hooks';

export function useStartFresh(): UseMutationResult<void, Error, void> {
  const { session } = useAppServices();
  const { messaging } = useAccountServices();
  return useMutation({
    async mutationFn() {
      await messaging.keys.startFresh();
      await session.completeKeySetup();
    },
  });
}
