import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormScreen, Header, SubmitButton } from '@/shared/components';
import { useApiForm, useAppServices, useToast } from '@/shared/hooks';

import { AuthHeading } from '../components/AuthHeading';
import { CodeField, NewPasswordField } from '../components/CredentialFields';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { passwordResetSchema } from '../utils/schemas';

export function NewPasswordScreen({
  navigation,
  route: { params: locator },
}: ScreenProps<'NewPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit(values) {
      await auth.resetPassword({ ...locator, ...values });
      showToast(t('resetPassword.done'));
      navigation.popToTop();
    },
  });

  const footer = (
    <>
      <SubmitButton form={form} label={t('resetPassword.submit')} />
      <ResendCodeButton sendCode={() => auth.sendPasswordResetCode(locator)} />
    </>
  );
  return (
    <FormScreen header={<Header />} footer={footer}>
      <AuthHeading
        title={t('resetPassword.codeTitle')}
        message={t('resetPassword.codeMessage', { email: locator.email })}
      />
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
