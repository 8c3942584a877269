import i18next from 'i18next';

import type { LocalNotification } from '@/platform/push';
import type { IncomingMessage } from '@/shared/services/messaging/models';

export const NOTIFICATION_PREVIEWS = ['nameAndMessage', 'nameOnly', 'none'] as const;
export type NotificationPreview = (typeof NOTIFICATION_PREVIEWS)[number];

export function createMessageNotification(
  message: IncomingMessage,
  summary: string,
  preview: NotificationPreview,
): LocalNotification {
  const { id, conversationId, conversationTitle, conversationType, senderName } = message;
  const sender =
    conversationType === 'group'
      ? i18next.t('notifications:senderInGroup', { sender: senderName, group: conversationTitle })
      : senderName;
  const showsSummary = preview === 'nameAndMessage' && !message.isDisappearing;
  return {
    id,
    title: preview === 'none' ? i18next.t('appName') : sender,
    body: showsSummary ? summary : i18next.t('notifications:newMessage'),
    data: { conversationId },
  };
}
