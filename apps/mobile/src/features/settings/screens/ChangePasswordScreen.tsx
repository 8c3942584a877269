import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import { NewPasswordField, newPasswordSchema, passwordSchema } from '@/features/auth';
import { FormScreen, FormTextField, Header, SubmitButton, Text } from '@/shared/components';
import { useApiForm, useAppServices, useToast } from '@/shared/hooks';

const passwordChangeSchema = z.object({
  current_password: passwordSchema,
  password: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('settings');
  const { session } = useAppServices();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', password: '' },
    async onSubmit(values) {
      await session.changePassword(values);
      showToast(t('password.changed'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      header={<Header title={t('password.title')} />}
      footer={<SubmitButton form={form} label={t('password.title')} />}
    >
      <Text color="textMuted">{t('password.message')}</Text>
      <FormTextField
        control={form.control}
        name="current_password"
        label={t('password.current')}
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
