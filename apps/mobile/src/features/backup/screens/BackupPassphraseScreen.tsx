import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Banner, FormScreen, Header, SubmitButton, Text } from '@/shared/components';
import { useAccountServices, useApiForm, useDiscardGuard, useToast } from '@/shared/hooks';

import { NewPassphraseFields } from '../components/NewPassphraseFields';
import { useRefreshBackups } from '../hooks/useBackups';
import { createNewPassphraseSchema } from '../utils/schemas';

const passphraseSchema = createNewPassphraseSchema({ isOptional: false });

export function BackupPassphraseScreen({ navigation }: ScreenProps<'BackupPassphrase'>): ReactNode {
  const { t } = useTranslation('backup');
  const { backup } = useAccountServices();
  const refreshBackups = useRefreshBackups();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: passphraseSchema,
    defaultValues: { passphrase: '', repetition: '' },
    async onSubmit({ passphrase }) {
      await backup.enableBackup(passphrase);
      await refreshBackups();
      showToast(t('passphrase.saved'));
      navigation.popTo('RecoveryBackup');
    },
  });
  useDiscardGuard(form.isDirty);

  return (
    <FormScreen
      header={<Header title={t('passphrase.title')} />}
      footer={<SubmitButton form={form} label={t('passphrase.save')} />}
    >
      <Text color="textMuted">{t('passphrase.message')}</Text>
      <NewPassphraseFields form={form} />
      <Banner tone="warning" icon="warning-outline" message={t('passphrase.warning')} />
    </FormScreen>
  );
}
