import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatBackupSummary,
  NewPassphraseFields,
  RestoreFields,
  useBackups,
  useRestoreForm,
} from '@/features/backup';
import { Button, SubmitButton } from '@/shared/components';
import { useAppServices } from '@/shared/hooks';
import type { KeyStatus } from '@/shared/services/messaging/keys/types';

import { useResumeKeys } from '../hooks/useResumeKeys';
import { useStartFresh } from '../hooks/useStartFresh';
import { KeySetupLayout } from './KeySetupLayout';
import { KeySetupOption } from './KeySetupOption';

type Method = 'resume' | 'restore' | 'startFresh';

export function KeySetupForm({ canResume, hasAccountKey }: KeyStatus): ReactNode {
  const { t } = useTranslation(['auth', 'backup', 'common']);
  const { session } = useAppServices();
  const backups = useBackups();
  const backup = backups.data?.current;
  const resumeForm = useResumeKeys();
  const restoreForm = useRestoreForm(backup, () => session.completeKeySetup());
  const startFreshForm = useStartFresh();
  const [method, setMethod] = useState<Method>(() => {
    if (canResume) return 'resume';
    return backup ? 'restore' : 'startFresh';
  });
  const isSubmitting = [resumeForm, restoreForm, startFreshForm].some((form) => form.isSubmitting);

  function getSelectionProps(option: Method): { isSelected: boolean; onSelect?: () => void } {
    return {
      isSelected: method === option,
      onSelect: isSubmitting ? undefined : () => setMethod(option),
    };
  }

  const actions = {
    resume: <SubmitButton form={resumeForm} label={t('common:actions.continue')} />,
    restore: backup ? (
      <SubmitButton
        form={restoreForm}
        label={t('backup:restore.title')}
        isDisabled={restoreForm.isLocked}
      />
    ) : (
      <Button
        label={t('deviceKeys.checkAgain')}
        isLoading={backups.isFetching}
        onPress={backups.refetch}
      />
    ),
    startFresh: <SubmitButton form={startFreshForm} label={t('deviceKeys.startFresh')} />,
  };
  const noBackupText = t(
    hasAccountKey ? 'deviceKeys.backupMissing' : 'deviceKeys.nothingToRestore',
  );

  return (
    <KeySetupLayout action={actions[method]}>
      {canResume && (
        <KeySetupOption
          title={t('deviceKeys.resume')}
          description={t('deviceKeys.resumeMessage')}
          {...getSelectionProps('resume')}
        />
      )}
      <KeySetupOption
        title={t('backup:restore.title')}
        description={
          backup
            ? t('backup:restore.lastBackup', { summary: formatBackupSummary(backup) })
            : noBackupText
        }
        {...getSelectionProps('restore')}
      >
        {backup && <RestoreFields form={restoreForm} />}
      </KeySetupOption>
      <KeySetupOption
        title={t('deviceKeys.startFresh')}
        description={t(hasAccountKey ? 'deviceKeys.replacement' : 'deviceKeys.firstDevice')}
        {...getSelectionProps('startFresh')}
      >
        <NewPassphraseFields form={startFreshForm} isOptional />
      </KeySetupOption>
    </KeySetupLayout>
  );
}
