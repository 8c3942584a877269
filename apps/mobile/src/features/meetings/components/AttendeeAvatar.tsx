import type { ReactNode } from 'react';

import { Avatar, IconTile, type IconName } from '@/shared/components';
import type { Attendee } from '@/shared/services/meetings';

const EQUIPMENT_ICONS: Partial<Record<Attendee['kind'], IconName>> = {
  room_device: 'tv-outline',
  sip: 'call-outline',
};

interface AttendeeAvatarProps extends Pick<Attendee, 'name' | 'kind'> {
  size: number;
}

/** A person's initials, or the icon of a room device or SIP system. */
export function AttendeeAvatar({ name, kind, size }: AttendeeAvatarProps): ReactNode {
  const icon = EQUIPMENT_ICONS[kind];
  return icon ? <IconTile icon={icon} size={size} isRound /> : <Avatar name={name} size={size} />;
}
