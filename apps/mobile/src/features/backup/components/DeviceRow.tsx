import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton, IconTile, ListRow } from '@/shared/components';
import type { OwnDevice } from '@/shared/services/messaging/keys/types';
import { formatDay, formatDayAndTime } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useRevokeDevice } from '../hooks/useDevices';

function RevokeButton({ device }: { device: OwnDevice }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { colors } = useTheme();
  const { revokeDevice, isRevoking } = useRevokeDevice(device);
  if (isRevoking)
    return <ActivityIndicator color={colors.danger} aria-label={t('common:loading')} />;
  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('devices.removeLabel', { name: device.name })}
      onPress={revokeDevice}
    />
  );
}

function getActivityText(device: OwnDevice, t: TFunction<'backup'>): string {
  if (device.isCurrent) return t('devices.current');
  if (device.isKeyExposed) return t('devices.exposed');
  if (!device.hasKeys) return t('devices.unfinished');
  return t('devices.lastSeen', { time: formatDayAndTime(device.lastSeenAt) });
}

export function DeviceRow({ device }: { device: OwnDevice }): ReactNode {
  const { t } = useTranslation('backup');
  const { name, isCurrent, hasKeys, isKeyExposed } = device;
  const added = t('devices.added', { day: formatDay(device.addedAt) });
  const tone = hasKeys && !isKeyExposed ? 'secure' : 'warning';
  return (
    <ListRow
      leading={<IconTile icon="phone-portrait-outline" tone={tone} />}
      title={name}
      subtitle={`${getActivityText(device, t)}\n${added}`}
      trailing={!isCurrent && <RevokeButton device={device} />}
    />
  );
}
