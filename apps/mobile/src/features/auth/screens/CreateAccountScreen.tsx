import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { getInterfaceLanguage } from '@/i18n';
import { FormScreen, Header } from '@/shared/components';
import { useApiForm, useAppServices, useDiscardGuard } from '@/shared/hooks';

import { AuthHeading } from '../components/AuthHeading';
import { EmailField, NameField, NewPasswordField } from '../components/CredentialFields';
import { CredentialsSubmitButton } from '../components/CredentialsSubmitButton';
import { OrganisationField } from '../components/OrganisationField';
import { useOrganisationLookup } from '../hooks/useOrganisationLookup';
import { createAccountSchema } from '../utils/schemas';

export function CreateAccountScreen({
  route: { params },
}: ScreenProps<'CreateAccount'>): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const lookup = useOrganisationLookup(params.organisationInput);
  const form = useApiForm({
    schema: createAccountSchema,
    defaultValues: { display_name: '', email: params.email, password: '' },
    onSubmit: ({ display_name: displayName, email, password }) =>
      auth.register({
        displayName,
        email,
        password,
        organisation: lookup.organisation,
        interfaceLanguage: getInterfaceLanguage(),
      }),
  });
  useDiscardGuard(form.isDirty);

  return (
    <FormScreen
      header={<Header />}
      footer={
        <CredentialsSubmitButton form={form} lookup={lookup} label={t('createAccount.title')} />
      }
    >
      <AuthHeading title={t('createAccount.title')} message={t('createAccount.message')} />
      <NameField
        control={form.control}
        name="display_name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" label={t('fields.password')} />
      <OrganisationField lookup={lookup} />
    </FormScreen>
  );
}
