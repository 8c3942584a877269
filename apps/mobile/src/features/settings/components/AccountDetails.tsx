import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawRequest } from '@/features/auth';
import { ListRow, Tag } from '@/shared/components';
import { useAccount, useAccountServices, useAppNavigation } from '@/shared/hooks';

function OrganisationRow(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { organisation, requested_organisation: requestedOrganisation, role } = useAccount();
  const withdrawRequest = useWithdrawRequest();

  if (organisation) {
    const roleTag = role === 'admin' && <Tag label={t('profile.administrator')} />;
    return (
      <ListRow
        icon="business-outline"
        title={t('profile.organisation')}
        titleAccessory={roleTag}
        subtitle={organisation.name}
      />
    );
  }
  if (requestedOrganisation) {
    return (
      <ListRow
        icon="hourglass-outline"
        title={t('profile.pending')}
        subtitle={requestedOrganisation.name}
        hasChevron
        onPress={withdrawRequest}
      />
    );
  }
  return (
    <ListRow
      icon="business-outline"
      title={t('profile.join')}
      hasChevron
      onPress={() => navigation.navigate('JoinOrganisation')}
    />
  );
}

export function AccountDetails(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { serverUrl } = useAccountServices();
  const { email, is_email_confirmed: isEmailConfirmed } = useAccount();

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={t('profile.email')}
        titleAccessory={
          !isEmailConfirmed && <Tag tone="warning" label={t('profile.unconfirmed')} />
        }
        subtitle={email}
        hasChevron={!isEmailConfirmed}
        onPress={isEmailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
      />
      <OrganisationRow />
      <ListRow
        icon="server-outline"
        title={t('profile.server')}
        subtitle={new URL(serverUrl).host}
      />
      <ListRow
        icon="key-outline"
        title={t('password.title')}
        hasChevron
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </>
  );
}
