import * as Clipboard from 'expo-clipboard';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/shared/components';
import { useAppNavigation, useConfirm, useMessaging, useToast } from '@/shared/hooks';
import type { Message } from '@/shared/services/messaging/models';

import { getEditableText } from '../utils/describeMessage';
import { getMessagePermissions } from '../utils/getMessagePermissions';
import { useConversationView } from './useConversationView';

export function useMessageActions(message: Message, canSend: boolean): (SheetAction | false)[] {
  const { id: messageId, state } = message;
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const { messages } = useMessaging();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const setComposerTarget = useSetAtom(useConversationView().composerTargetAtom);
  const permissions = getMessagePermissions(message, canSend);
  const text = getEditableText(message.content);

  const deleteMessage = async (command: 'deleteLocally' | 'deleteForEveryone'): Promise<void> => {
    const isConfirmed = await confirm({
      title: t(`actions.${command}Title`),
      message: t(`actions.${command}Message`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await messages[command](messageId).catch(showError);
  };

  return [
    state === 'failed' && {
      label: t('common:actions.retry'),
      icon: 'refresh-outline',
      onPress: () => messages.retryMessage(messageId).catch(showError),
    },
    permissions.canRespond && {
      label: t('actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => setComposerTarget({ mode: 'reply', messageId }),
    },
    permissions.canCopy && {
      label: t('common:actions.copy'),
      icon: 'copy-outline',
      onPress: () =>
        Clipboard.setStringAsync(text).then(() => showToast(t('common:copied')), showError),
    },
    permissions.canForward && {
      label: t('actions.forward'),
      icon: 'arrow-redo-outline',
      onPress: () => navigation.navigate('Forward', { messageId }),
    },
    permissions.canEdit && {
      label: t('common:actions.edit'),
      icon: 'create-outline',
      onPress: () => setComposerTarget({ mode: 'edit', messageId, text }),
    },
    {
      label: t(state === 'queued' ? 'actions.cancelSend' : 'actions.deleteLocally'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteMessage('deleteLocally'),
    },
    permissions.canDeleteForEveryone && {
      label: t('actions.deleteForEveryone'),
      icon: 'trash-bin-outline',
      isDestructive: true,
      onPress: () => deleteMessage('deleteForEveryone'),
    },
  ];
}
