import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Tag } from '@/shared/components';
import type { OwnDevice } from '@/shared/services/messaging/types';
import { formatDay, formatDayAndTime } from '@/shared/utils';

import { useRevokeDevice } from '../hooks/useDevices';

export function DeviceRow({ device }: { device: OwnDevice }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { revokeDevice, isRevoking } = useRevokeDevice(device);
  const { name, isCurrent, hasKeys } = device;
  const added = t('devices.added', { day: formatDay(device.addedAt) });
  const activity = hasKeys
    ? t('devices.lastSeen', { time: formatDayAndTime(device.lastSeenAt) })
    : t('devices.unfinished');
  return (
    <ListRow
      leading={<IconTile icon="phone-portrait-outline" tone={hasKeys ? 'secure' : 'warning'} />}
      title={name}
      subtitle={isCurrent ? added : `${added}\n${activity}`}
      trailing={
        isCurrent ? (
          <Tag label={t('devices.current')} />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.remove')}
            accessibilityLabel={t('devices.removeLabel', { name })}
            isLoading={isRevoking}
            onPress={revokeDevice}
          />
        )
      }
    />
  );
}
