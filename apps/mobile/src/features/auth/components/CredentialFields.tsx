import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';

type FieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values, Values>>,
  'label'
> & { label?: string };

export function NameField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint')}
      isPassword
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="done"
      {...props}
    />
  );
}
