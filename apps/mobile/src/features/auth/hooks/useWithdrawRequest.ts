import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useAppServices, useConfirm, useToast } from '@/shared/hooks';

/** Returns a function that withdraws the request to join an organisation, after confirmation. */
export function useWithdrawRequest(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const { api } = useAccountServices();
  const confirm = useConfirm();
  const { showError } = useToast();
  const withdrawal = useMutation({
    async mutationFn() {
      await api.account.withdrawMembershipRequest();
      await session.refreshAccount();
    },
    onError: showError,
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t('membership.withdrawTitle'),
      message: t('membership.withdrawMessage'),
      confirmLabel: t('membership.withdrawConfirm'),
    });
    if (isConfirmed) withdrawal.mutate();
  };
}
