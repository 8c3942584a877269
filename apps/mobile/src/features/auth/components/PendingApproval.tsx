import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, OfflineBanner, Screen } from '@/shared/components';
import { useAccountServices, useAppServices, useIsOnline, useToast } from '@/shared/hooks';

import { useWithdrawRequest } from '../hooks/useWithdrawRequest';
import { LeaveActions } from './LeaveActions';

export function PendingApproval({ organisationName }: { organisationName: string }): ReactNode {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const { getAccount } = useAccountServices();
  const isOnline = useIsOnline();
  const { showToast, showError } = useToast();
  const withdrawRequest = useWithdrawRequest();
  const { mutate, isPending } = useMutation({
    mutationFn: () => session.refreshAccount(),
    onSuccess() {
      if (getAccount().requested_organisation) showToast(t('membership.stillWaiting'));
    },
    onError: showError,
  });

  return (
    <Screen header={<OfflineBanner isOffline={!isOnline} />}>
      <EmptyState
        icon="hourglass-outline"
        tone="secure"
        title={t('membership.waitingTitle')}
        message={t('membership.waitingMessage', { organisation: organisationName })}
      >
        <Button
          variant="secondary"
          label={t('membership.checkAgain')}
          isLoading={isPending}
          onPress={mutate}
        />
        <Button
          variant="link"
          size="small"
          label={t('membership.withdraw')}
          onPress={withdrawRequest}
        />
        <LeaveActions />
      </EmptyState>
    </Screen>
  );
}
