import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { formatDayAndTime } from '@/shared/utils';

import { useBackups } from '../hooks/useBackups';
import { useDevices } from '../hooks/useDevices';

export function RecoveryBackupRow(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useAppNavigation();
  const { data } = useBackups();
  return (
    <ListRow
      icon="key-outline"
      title={t('title')}
      value={data && (data.current ? formatDayAndTime(data.current.updatedAt) : t('common:off'))}
      hasChevron
      onPress={() => navigation.navigate('RecoveryBackup')}
    />
  );
}

export function OwnDevicesRow(): ReactNode {
  const { t, i18n } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { data } = useDevices();
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('devices.title')}
      value={data?.length.toLocaleString(i18n.language)}
      hasChevron
      onPress={() => navigation.navigate('OwnDevices')}
    />
  );
}
