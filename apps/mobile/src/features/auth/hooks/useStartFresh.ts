import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/shared/hooks';

export function useStartFresh(): UseMutationResult<void, Error, void> {
  const { session } = useAppServices();
  return useMutation({ mutationFn: () => session.completeKeySetup() });
}
