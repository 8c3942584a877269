import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAppNavigation,
  useContact,
  useConversation,
  useMessaging,
  useToast,
} from '@/shared/hooks';
import type { Message, SystemNotice } from '@/shared/services/messaging/models';

import { useMembers, useMessageDescription } from '../../hooks/useChatQueries';
import { NoticeChip } from './NoticeChip';

interface NoticeProps {
  message: Message;
  text: string;
}

function KeyChangeNotice({ message, text }: NoticeProps): ReactNode {
  const { conversationId, senderId: userId } = message;
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const { groups } = useMessaging();
  const { showError } = useToast();
  const conversation = useConversation(conversationId);
  const member = useMembers(conversationId).find(({ id }) => id === userId);
  if (useContact(userId)?.isDeleted) return <NoticeChip icon="shield-outline" text={text} />;
  const action =
    conversation?.isAdministrator && member?.isAwaitingApproval
      ? {
          label: t('notices.approve'),
          onPress: () => groups.approveMemberKey(conversationId, userId).catch(showError),
        }
      : {
          label: t('notices.verify'),
          onPress: () => navigation.navigate('VerifyContact', { userId }),
        };
  return <NoticeChip icon="shield-outline" text={text} action={action} />;
}

function TimerNotice({ message, text }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { messages } = useMessaging();
  const { showError } = useToast();
  if (message.state !== 'failed') return <NoticeChip icon="timer-outline" text={text} />;
  const action = {
    label: t('actions.retry'),
    onPress: () => messages.retryMessage(message.id).catch(showError),
  };
  return <NoticeChip icon="alert-circle-outline" text={text} action={action} />;
}

interface SystemMessageProps {
  message: Message;
  notice: SystemNotice;
}

export function SystemMessage({ message, notice }: SystemMessageProps): ReactNode {
  const { text } = useMessageDescription(message);
  if (notice.type === 'keyChanged') return <KeyChangeNotice message={message} text={text} />;
  if (notice.type === 'timerChanged') return <TimerNotice message={message} text={text} />;
  return <NoticeChip text={text} />;
}
