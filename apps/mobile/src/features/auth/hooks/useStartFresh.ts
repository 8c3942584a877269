import { useTranslation } from 'react-i18next';

import { createNewPassphraseSchema, type NewPassphraseValues } from '@/features/backup';
import {
  useAccountServices,
  useApiForm,
  useAppServices,
  useConfirm,
  type ApiForm,
} from '@/shared/hooks';

const passphraseSchema = createNewPassphraseSchema({ isOptional: true });

/** Creates new keys, after a warning if they replace earlier ones, and a backup if asked to. */
export function useStartFresh(): ApiForm<NewPassphraseValues> {
  const { t } = useTranslation('auth');
  const { session } = useAppServices();
  const { backup, messaging } = useAccountServices();
  const confirm = useConfirm();

  async function confirmReplacement(): Promise<boolean> {
    // Fetched again, because another phone may have been set up since this screen loaded.
    if (!(await messaging.keys.fetchKeyStatus()).hasAccountKey) return true;
    return confirm({
      title: t('deviceKeys.replaceTitle'),
      message: t('deviceKeys.replaceMessage'),
      confirmLabel: t('deviceKeys.replaceConfirm'),
      isDestructive: true,
    });
  }

  return useApiForm({
    schema: passphraseSchema,
    defaultValues: { passphrase: '', repetition: '' },
    async onSubmit({ passphrase }) {
      // The keys exist already when only the backup failed in an earlier attempt.
      if (!messaging.keys.hasKeys()) {
        if (!(await confirmReplacement())) return;
        await messaging.keys.startFresh();
      }
      if (passphrase) await backup.enableBackup(passphrase);
      await session.completeKeySetup();
    },
  });
}
