import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/shared/components';
import { useMessaging } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';

/** The actions shared by the menus of the Chats list and of a conversation. */
export function useConversationActions({
  id,
  isPinned,
  isMuted,
  unreadCount,
}: Conversation): (SheetAction | false)[] {
  const { t } = useTranslation('chats');
  const { conversations } = useMessaging();
  return [
    {
      label: t(isPinned ? 'menu.unpin' : 'menu.pin'),
      icon: 'pin-outline',
      onPress: () => conversations.setPinned(id, !isPinned),
    },
    {
      label: t(isMuted ? 'menu.unmute' : 'menu.mute'),
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: () => conversations.setMuted(id, !isMuted),
    },
    unreadCount > 0 && {
      label: t('menu.markRead'),
      icon: 'checkmark-done-outline',
      onPress: () => conversations.markRead(id),
    },
  ];
}
