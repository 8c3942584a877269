import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconTile, SubmitButton } from '@/shared/components';
import {
  useAccount,
  useAccountServices,
  useApiForm,
  useAppServices,
  useToast,
} from '@/shared/hooks';

import { emailConfirmationSchema } from '../utils/schemas';
import { AuthHeading } from './AuthHeading';
import { CodeField } from './CredentialFields';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailConfirmationFormProps {
  header?: ReactNode;
  secondaryAction?: ReactNode;
  onConfirmed?: () => void;
}

export function EmailConfirmationForm({
  header,
  secondaryAction,
  onConfirmed,
}: EmailConfirmationFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const { api } = useAccountServices();
  const { email } = useAccount();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await session.setAccount(await api.account.confirmEmail(code));
      showToast(t('confirmEmail.done'));
      onConfirmed?.();
    },
  });

  const footer = (
    <>
      <SubmitButton form={form} label={t('confirmEmail.submit')} />
      <ResendCodeButton sendCode={api.account.sendEmailConfirmationCode} />
      {secondaryAction}
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <AuthHeading
        graphic={<IconTile icon="mail-outline" size={64} />}
        title={t('confirmEmail.title')}
        message={t('confirmEmail.message', { email })}
      />
      <CodeField
        control={form.control}
        name="code"
        hint={t('confirmEmail.hint')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
