import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormTextField, IconTile, SubmitButton } from '@/shared/components';
import { useAccountServices, useApiForm, useAppServices } from '@/shared/hooks';

import { membershipSchema } from '../utils/schemas';
import { AuthHeading } from './AuthHeading';

interface MembershipRequestFormProps {
  message: string;
  header?: ReactNode;
  secondaryAction?: ReactNode;
  onRequested?: () => void;
}

export function MembershipRequestForm({
  message,
  header,
  secondaryAction,
  onRequested,
}: MembershipRequestFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const { api } = useAccountServices();
  const form = useApiForm({
    schema: membershipSchema,
    defaultValues: { organisation_code: '' },
    async onSubmit(values) {
      await session.setAccount(await api.account.requestMembership(values.organisation_code));
      onRequested?.();
    },
  });

  const footer = (
    <>
      <SubmitButton form={form} label={t('membership.join')} />
      {secondaryAction}
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <AuthHeading
        graphic={<IconTile icon="business-outline" size={64} />}
        title={t('membership.joinTitle')}
        message={message}
      />
      <FormTextField
        control={form.control}
        name="organisation_code"
        label={t('organisation.label')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
