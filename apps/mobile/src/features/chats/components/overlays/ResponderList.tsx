import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text, type ListRowProps } from '@/shared/components';
import { useAccountServices, useContact } from '@/shared/hooks';

/** The rows of a sheet are not virtualised, and a group can have 1,000 members. */
const MAX_ROW_COUNT = 50;

function ResponderRow({
  userId,
  ...rowProps
}: Partial<ListRowProps> & { userId: string }): ReactNode {
  const { t } = useTranslation('chats');
  const name = useContact(userId)?.displayName ?? t('notices.unknownPerson');
  return <ListRow title={name} leading={<Avatar name={name} size={36} />} {...rowProps} />;
}

interface ResponderListProps {
  userIds: string[];
  emoji?: string;
  onRemoveOwn?: () => void;
}

/** The people who chose one reaction or poll option, with this user first. */
export function ResponderList({ userIds, emoji, onRemoveOwn }: ResponderListProps): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const { userId: ownUserId } = useAccountServices();
  const otherUserIds = userIds.filter((userId) => userId !== ownUserId);
  const omittedCount = otherUserIds.length - MAX_ROW_COUNT;
  const trailing = emoji ? <Text variant="heading">{emoji}</Text> : null;
  return (
    <>
      {userIds.includes(ownUserId) && (
        <ResponderRow
          userId={ownUserId}
          title={t('common:you')}
          subtitle={onRemoveOwn && t('reactions.remove')}
          trailing={trailing}
          onPress={onRemoveOwn}
        />
      )}
      {otherUserIds.slice(0, MAX_ROW_COUNT).map((userId) => (
        <ResponderRow key={userId} userId={userId} trailing={trailing} />
      ))}
      {omittedCount > 0 && (
        <ListRow title={t('reactions.others', { count: omittedCount })} trailing={trailing} />
      )}
    </>
  );
}
