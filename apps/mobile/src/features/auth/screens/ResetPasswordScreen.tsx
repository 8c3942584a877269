import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormScreen, Header } from '@/shared/components';
import { useApiForm, useAppServices } from '@/shared/hooks';

import { AuthHeading } from '../components/AuthHeading';
import { EmailField } from '../components/CredentialFields';
import { CredentialsSubmitButton } from '../components/CredentialsSubmitButton';
import { OrganisationField } from '../components/OrganisationField';
import { useOrganisationLookup } from '../hooks/useOrganisationLookup';
import { resetCodeSchema } from '../utils/schemas';

export function ResetPasswordScreen({
  navigation,
  route: { params },
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const lookup = useOrganisationLookup(params.organisationInput);
  const form = useApiForm({
    schema: resetCodeSchema,
    defaultValues: { email: params.email },
    async onSubmit({ email }) {
      const locator = { email, organisation: lookup.organisation };
      await auth.sendPasswordResetCode(locator);
      navigation.navigate('NewPassword', locator);
    },
  });

  return (
    <FormScreen
      header={<Header />}
      footer={
        <CredentialsSubmitButton form={form} lookup={lookup} label={t('resetPassword.sendCode')} />
      }
    >
      <AuthHeading title={t('resetPassword.title')} message={t('resetPassword.message')} />
      <EmailField control={form.control} name="email" returnKeyType="done" />
      <OrganisationField lookup={lookup} />
    </FormScreen>
  );
}
