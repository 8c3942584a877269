import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/shared/components';
import { useMessaging, useToast } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';
import { DISAPPEAR_SECONDS_OPTIONS } from '@/shared/utils/messageLimits';

import { formatTimer } from '../utils/formatTimer';

export interface ConversationSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function TimerSheet({ conversation, ...sheetProps }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation('chats');
  const { conversations } = useMessaging();
  const { showError } = useToast();
  return (
    <OptionSheet<number | null>
      {...sheetProps}
      title={t('timer.title')}
      description={t('timer.description')}
      options={[null, ...DISAPPEAR_SECONDS_OPTIONS].map((value) => ({
        value,
        label: formatTimer(value),
      }))}
      value={conversation.disappearSeconds}
      onSelect={(disappearSeconds) => {
        if (disappearSeconds === conversation.disappearSeconds) return;
        conversations.setTimer(conversation.id, disappearSeconds).catch(showError);
      }}
    />
  );
}
