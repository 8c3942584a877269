import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useApiForm, type ApiForm } from '@/shared/hooks';
import { hasErrorCode } from '@/shared/services/api';
import type { BackupInfo } from '@/shared/services/backup';
import { formatTime } from '@/shared/utils';

import { restoreSchema } from '../utils/schemas';
import { useRefreshBackups } from './useBackups';

const MINUTE_MS = 60_000;

export interface RestoreForm extends ApiForm<{ passphrase: string }> {
  /** In 0..1. */
  progress: number;
  isLocked: boolean;
  remainingAttemptCount: number;
  /** The text for a lock or a wrong passphrase. */
  attemptError: string | undefined;
}

/** Without `info` there is nothing to restore, and the form must not be displayed. */
export function useRestoreForm(
  info: BackupInfo | undefined,
  onRestored: () => unknown,
): RestoreForm {
  const { t } = useTranslation('backup');
  const { backup } = useAccountServices();
  const refreshBackups = useRefreshBackups();
  const [progress, setProgress] = useState(0);
  const [wasRefused, setWasRefused] = useState(false);
  const { lockedUntil = null, remainingAttemptCount = 0 } = info ?? {};

  const form = useApiForm({
    schema: restoreSchema,
    defaultValues: { passphrase: '' },
    async onSubmit({ passphrase }) {
      if (!info) return;
      setProgress(0);
      setWasRefused(false);
      try {
        await backup.restoreBackup(info.id, passphrase, setProgress).finally(refreshBackups);
      } catch (error) {
        // The refreshed backup holds the number of attempts and the end of the lock.
        if (hasErrorCode(error, 'wrong_passphrase')) return setWasRefused(true);
        if (hasErrorCode(error, 'backup_locked')) return;
        throw error;
      }
      await onRestored();
    },
  });

  function getAttemptError(): string | undefined {
    if (lockedUntil)
      return t('restore.locked', {
        time: formatTime(Math.ceil(lockedUntil / MINUTE_MS) * MINUTE_MS),
      });
    return wasRefused ? t('restore.wrong', { count: remainingAttemptCount }) : undefined;
  }

  return {
    ...form,
    progress,
    isLocked: lockedUntil !== null,
    remainingAttemptCount,
    attemptError: getAttemptError(),
  };
}
