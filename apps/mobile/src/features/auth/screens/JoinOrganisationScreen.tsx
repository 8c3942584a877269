import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Header } from '@/shared/components';

import { MembershipRequestForm } from '../components/MembershipRequestForm';

export function JoinOrganisationScreen({ navigation }: ScreenProps<'JoinOrganisation'>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <MembershipRequestForm
      message={t('membership.joinMessage')}
      header={<Header />}
      onRequested={navigation.goBack}
    />
  );
}
