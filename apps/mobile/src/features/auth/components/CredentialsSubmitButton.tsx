import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, type SubmitButtonProps } from '@/shared/components';

import type { OrganisationLookup } from '../hooks/useOrganisationLookup';

interface CredentialsSubmitButtonProps extends SubmitButtonProps {
  lookup: OrganisationLookup;
}

/** Reads "Continue", and only shows the organisation, until a typed code has been resolved. */
export function CredentialsSubmitButton({
  form,
  label,
  lookup,
}: CredentialsSubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SubmitButton
      form={{ ...form, submit: lookup.guardSubmit(form.submit) }}
      label={lookup.isUnresolved ? t('actions.continue') : label}
    />
  );
}
