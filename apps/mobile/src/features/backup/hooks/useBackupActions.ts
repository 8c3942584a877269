import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useConfirm, useToast } from '@/shared/hooks';

import { useRefreshBackups } from './useBackups';

interface BackupActions {
  backUpNow: () => void;
  isBackingUp: boolean;
  /** Asks for confirmation first. */
  deleteBackup: (backupId: string) => Promise<void>;
  isDeleting: boolean;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation('backup');
  const { backup } = useAccountServices();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const callbacks = { onError: showError, onSettled: useRefreshBackups() };
  const update = useMutation({
    ...callbacks,
    mutationFn: () => backup.backUpNow(),
    onSuccess: () => showToast(t('on.backedUp')),
  });
  const deletion = useMutation({
    ...callbacks,
    mutationFn: (backupId: string) => backup.deleteBackup(backupId),
    onSuccess: () => showToast(t('turnOff.done')),
  });

  async function deleteBackup(backupId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('turnOff.title'),
      message: t('turnOff.message'),
      confirmLabel: t('turnOff.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(backupId);
  }

  return {
    backUpNow: update.mutate,
    isBackingUp: update.isPending,
    deleteBackup,
    isDeleting: deletion.isPending,
  };
}
