import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Banner, FormScreen, Header, SubmitButton } from '@/shared/components';
import { useToast } from '@/shared/hooks';

import { RestoreFields } from '../components/RestoreFields';
import { useBackups } from '../hooks/useBackups';
import { useRestoreForm } from '../hooks/useRestoreForm';
import { formatBackupSummary } from '../utils/formatBackupSummary';

export function RestoreHistoryScreen({
  navigation,
  route,
}: ScreenProps<'RestoreHistory'>): ReactNode {
  const { t } = useTranslation('backup');
  const { showToast } = useToast();
  const { data } = useBackups();
  const initialBackup = route.params.backup;
  const backup =
    [data?.current, ...(data?.earlier ?? [])].find(
      (candidate) => candidate?.id === initialBackup.id,
    ) ?? initialBackup;
  const form = useRestoreForm(backup, () => {
    showToast(t('restore.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header title={t('restore.title')} />}
      footer={<SubmitButton form={form} label={t('restore.title')} isDisabled={form.isLocked} />}
    >
      <Banner
        icon="cloud-download-outline"
        title={formatBackupSummary(backup)}
        message={t('restore.message')}
      />
      <RestoreFields form={form} />
    </FormScreen>
  );
}
