import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessaging, useMessagingQuery } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';
import { getFirstName } from '@/shared/utils';

/** Returns `null` while nobody is typing. */
export function useTypingLabel({ id, type }: Conversation): string | null {
  const { t } = useTranslation('chats');
  return useMessagingQuery(
    `typing:${id}`,
    useCallback(
      ({ activity, queries }) => {
        const [userId, ...otherUserIds] = activity.getTypingUserIds(id);
        if (!userId) return null;
        if (otherUserIds.length > 0) return t('header.peopleTyping');
        const contact = type === 'group' ? queries.getContact(userId) : null;
        return contact
          ? t('header.personTyping', { name: getFirstName(contact.displayName) })
          : t('header.typing');
      },
      [id, type, t],
    ),
  );
}

export function usePresence(userId: string): boolean {
  const { activity } = useMessaging();
  useEffect(() => activity.watchPresence(userId), [activity, userId]);
  return useMessagingQuery(
    `presence:${userId}`,
    useCallback(() => activity.isOnline(userId), [activity, userId]),
  );
}
