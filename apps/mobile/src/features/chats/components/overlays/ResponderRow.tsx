import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, type ListRowProps } from '@/shared/components';
import { useContact } from '@/shared/hooks';

/** A person who reacted or voted. */
export function ResponderRow({
  userId,
  ...rowProps
}: Partial<ListRowProps> & { userId: string }): ReactNode {
  const { t } = useTranslation('chats');
  const name = useContact(userId)?.displayName ?? t('notices.unknownPerson');
  return <ListRow title={name} leading={<Avatar name={name} size={36} />} {...rowProps} />;
}
