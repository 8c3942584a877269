import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/shared/components';
import { useConfirm, useMessaging, useToast } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';

interface ConversationActions {
  listActions: (SheetAction | false)[];
  deleteAction: SheetAction;
}

/**
 * The actions shared by the menus of the Chats list and of a conversation. `onRemoved` is called
 * after the conversation is archived or deleted.
 */
export function useConversationActions(
  { id, type, title, sendRestriction, isPinned, isMuted, isArchived, unreadCount }: Conversation,
  onRemoved?: () => void,
): ConversationActions {
  const { t } = useTranslation(['chats', 'common']);
  const { conversations, groups } = useMessaging();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const mustLeave = type === 'group' && sendRestriction !== 'notMember';

  const toggleArchived = (): void => {
    conversations.setArchived(id, !isArchived);
    showToast(t(isArchived ? 'archive.restored' : 'archive.archived'));
    if (!isArchived) onRemoved?.();
  };

  const deleteConversation = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('deletion.title', { title }),
      message: t(mustLeave ? 'deletion.leaveMessage' : 'deletion.message'),
      confirmLabel: t(mustLeave ? 'deletion.leave' : 'common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (mustLeave) await groups.leaveGroup(id);
    await conversations.deleteConversation(id);
    onRemoved?.();
  };

  return {
    listActions: [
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
      {
        label: t(isArchived ? 'menu.unarchive' : 'menu.archive'),
        icon: 'archive-outline',
        onPress: toggleArchived,
      },
    ],
    deleteAction: {
      label: t(mustLeave ? 'deletion.leave' : 'menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteConversation().catch(showError),
    },
  };
}
