import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/shared/hooks';

import { EmailConfirmationForm } from '../components/EmailConfirmationForm';
import { MembershipRequestForm } from '../components/MembershipRequestForm';
import { PendingApproval } from '../components/PendingApproval';
import { LeaveActions } from '../components/LeaveActions';
import { useAccountPolling } from '../hooks/useAccountPolling';

/** The next step for an account that can do nothing until it joins an organisation. */
export function MembershipScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const account = useAccount();
  useAccountPolling();

  if (!account.is_email_confirmed)
    return <EmailConfirmationForm secondaryAction={<LeaveActions />} />;
  if (account.requested_organisation)
    return <PendingApproval organisationName={account.requested_organisation.name} />;
  return (
    <MembershipRequestForm
      message={t('membership.notMemberMessage')}
      secondaryAction={<LeaveActions />}
    />
  );
}
