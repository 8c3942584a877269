import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, ProgressBar } from '@/shared/components';
import { MIN_PASSPHRASE_LENGTH } from '@/shared/utils/passphrase';

import type { RestoreForm } from '../hooks/useRestoreForm';

export function RestoreFields({ form }: { form: RestoreForm }): ReactNode {
  const { t } = useTranslation('backup');
  return (
    <>
      <FormTextField
        control={form.control}
        name="passphrase"
        label={t('passphrase.label')}
        hint={t('restore.hint', {
          count: form.remainingAttemptCount,
          limit: MIN_PASSPHRASE_LENGTH,
        })}
        error={form.attemptError}
        isPassword
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.isLocked ? undefined : form.submit}
      />
      {form.isSubmitting && <ProgressBar fraction={form.progress} label={t('restore.progress')} />}
    </>
  );
}
