import { useAccountServices, useAppServices } from '@/shared/hooks';
import type { Schemas } from '@/shared/services/api';

export function useUpdateAccount(): (
  changes: Schemas['PatchedAccountUpdateRequest'],
) => Promise<void> {
  const { session } = useAppServices();
  const { api } = useAccountServices();
  return async (changes) => session.setAccount(await api.account.updateAccount(changes));
}
