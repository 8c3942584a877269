import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from '@/features/contacts';
import { ActionSheet, IconButton, type SheetAction } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { Contact, Conversation } from '@/shared/services/messaging/models';

import { useConversationActions } from '../../hooks/useConversationActions';
import { formatTimer } from '../../utils/formatTimer';
import { TimerSheet } from '../TimerSheet';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: conversationId, peer } = conversation;
  const { t } = useTranslation(['chats', 'contacts', 'groups', 'common']);
  const navigation = useAppNavigation();
  const { blockUser, unblockUser } = useBlockUser();
  const { listActions, deleteAction } = useConversationActions(conversation, navigation.goBack);
  const [openSheet, setOpenSheet] = useState<'menu' | 'timer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const createPeerActions = (contact: Contact): SheetAction[] => [
    {
      label: t('contacts:verify.title'),
      icon: 'shield-checkmark-outline',
      onPress: () => navigation.navigate('VerifyContact', { userId: contact.id }),
    },
    {
      label: t('contacts:report.action'),
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () =>
        navigation.navigate('Report', {
          userId: contact.id,
          displayName: contact.displayName,
          conversationId,
        }),
    },
    contact.isBlocked
      ? {
          label: t('contacts:block.unblock'),
          icon: 'ban-outline',
          onPress: () => unblockUser(contact),
        }
      : {
          label: t('contacts:block.action'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockUser(contact),
        },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={20}
        color="onHeader"
        label={t('common:actions.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={conversation.title}
        actions={[
          conversation.type === 'group' && {
            label: t('groups:info.title'),
            icon: 'people-outline',
            onPress: () => navigation.navigate('GroupInfo', { conversationId }),
          },
          {
            label: t('common:actions.search'),
            icon: 'search-outline',
            onPress: () => navigation.navigate('SearchMessages', { conversationId }),
          },
          conversation.sendRestriction === null && {
            label: t('timer.title'),
            icon: 'timer-outline',
            value: formatTimer(conversation.disappearSeconds),
            onPress: () => setOpenSheet('timer'),
          },
          ...listActions,
          ...(peer && !peer.isDeleted ? createPeerActions(peer) : []),
          deleteAction,
        ]}
      />
      <TimerSheet conversation={conversation} isOpen={openSheet === 'timer'} onClose={closeSheet} />
    </>
  );
}
