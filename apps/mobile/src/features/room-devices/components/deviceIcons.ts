import type { IconName } from '@/shared/components';
import type { RoomDevice } from '@/shared/services/api/roomDevices';

export const DEVICE_ICONS: Record<RoomDevice['type'], IconName> = {
  bar: 'videocam-outline',
  pro: 'tv-outline',
  codec: 'hardware-chip-outline',
  panel: 'tablet-landscape-outline',
};
