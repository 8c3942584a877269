import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';

import { useRoomDevices } from '../hooks/useRoomDevices';

/** The row in Settings. */
export function RoomDevicesRow(): ReactNode {
  const { t, i18n } = useTranslation('rooms');
  const navigation = useAppNavigation();
  const deviceCount = useRoomDevices().data?.length;
  return (
    <ListRow
      icon="tv-outline"
      title={t('title')}
      value={deviceCount ? deviceCount.toLocaleString(i18n.language) : undefined}
      hasChevron
      onPress={() => navigation.navigate('RoomDevices')}
    />
  );
}
