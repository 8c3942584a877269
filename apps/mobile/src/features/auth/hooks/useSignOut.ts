import { useTranslation } from 'react-i18next';

import { useAppServices, useConfirm, useToast } from '@/shared/hooks';

/** Returns a function that warns about the wipe, then signs out. */
export function useSignOut({ isBackupOff = false } = {}): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const confirm = useConfirm();
  const { showError } = useToast();

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t(isBackupOff ? 'signOut.noBackupMessage' : 'signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut().catch(showError);
  };
}
