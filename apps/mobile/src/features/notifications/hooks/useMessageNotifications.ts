import { useAtomValue, useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import {
  describeContent,
  useUnreadConversationCount,
  visibleConversationIdAtom,
} from '@/features/chats';
import { useOpenConversation } from '@/features/contacts';
import { useAccountServices, useAppServices, useIsAppVisible, usePlatform } from '@/shared/hooks';
import type { IncomingMessage } from '@/shared/services/messaging/models';

import { messageNotificationsEnabledAtom, notificationPreviewAtom } from '../preferences';
import { createMessageNotification } from '../utils/createMessageNotification';
import {
  useInitialNotificationPrompt,
  useNotificationPermission,
} from './useNotificationPermission';

/** Keeps notifications and the app icon badge in step with unread messages while signed in. */
export function useMessageNotifications(): void {
  const { push } = usePlatform();
  const { session } = useAppServices();
  const { messaging, realtime } = useAccountServices();
  const store = useStore();
  const isEnabled = useAtomValue(messageNotificationsEnabledAtom);
  const preview = useAtomValue(notificationPreviewAtom);
  const unreadCount = useUnreadConversationCount();
  const isAppVisible = useIsAppVisible();
  const { isDenied } = useNotificationPermission();
  const { openConversation } = useOpenConversation();

  const notifyMessage = useEffectEvent((message: IncomingMessage) => {
    const isVisible = store.get(visibleConversationIdAtom) === message.conversationId;
    if (!isEnabled || isDenied || isVisible || message.isMuted) return;
    void push.showNotification(
      createMessageNotification(message, describeContent(message.content).text, preview),
    );
  });

  const openNotification = useEffectEvent(({ conversationId }: Record<string, unknown>) => {
    if (typeof conversationId === 'string') openConversation(conversationId);
  });

  useInitialNotificationPrompt();
  useEffect(() => void push.setBadgeCount(unreadCount), [push, unreadCount]);
  // The alert of a push names no message, so reading one cannot dismiss it.
  useEffect(() => {
    if (isAppVisible) void push.dismissPushAlerts();
  }, [isAppVisible, push]);
  useEffect(() => {
    const unsubscribers = [
      messaging.onIncomingMessage((message) => notifyMessage(message)),
      messaging.onMessagesDismissed((messageIds) =>
        messageIds.forEach((id) => push.dismissNotification(id)),
      ),
      push.onOpen((data) => openNotification(data)),
      // A push means that the server has something that the socket has not delivered.
      push.onIncoming(() => realtime.checkConnection()),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      // Android also unmounts the app when its activity closes, which must keep notifications.
      if (session.getSnapshot().status === 'ready') return;
      void push.dismissAllNotifications();
      void push.setBadgeCount(0);
    };
  }, [messaging, push, realtime, session]);
}
