import type { ReactNode } from 'react';

import { Avatar, ListRow, type ListRowProps } from '@/shared/components';
import type { Profile } from '@/shared/services/messaging/models';

import { VerifiedBadge } from './VerifiedBadge';

interface PersonRowProps extends Partial<ListRowProps> {
  profile: Profile;
}

export function PersonRow({ profile, ...rowProps }: PersonRowProps): ReactNode {
  return (
    <ListRow
      title={profile.displayName}
      subtitle={profile.email}
      truncatesSubtitle
      leading={<Avatar name={profile.displayName} />}
      titleAccessory={<VerifiedBadge userId={profile.id} />}
      {...rowProps}
    />
  );
}
