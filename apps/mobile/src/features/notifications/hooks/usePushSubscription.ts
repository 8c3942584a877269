import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { PushToken } from '@/platform/push';
import { useAccountServices, useAppServices, useMessagingQuery } from '@/shared/hooks';

import { messageNotificationsEnabledAtom } from '../preferences';

const MAX_MUTED_CONVERSATION_COUNT = 1000;

function logFailure(error: unknown): void {
  console.warn('Updating the push subscription failed', error);
}

/** Asks Apple or Google for tokens only if the server has a push gateway. */
function usePushTokens(): { token: PushToken | null; voipToken: string } {
  const { platform, session } = useAppServices();
  const { api } = useAccountServices();
  const [token, setToken] = useState<PushToken | null>(null);
  const [voipToken, setVoipToken] = useState('');
  const { data: status } = useQuery({ queryKey: ['pushStatus'], queryFn: api.push.getStatus });
  const hasGateway = status?.is_enabled === true;

  useEffect(() => {
    if (!hasGateway) return;
    platform.push.register(setToken).catch(logFailure);
    const unsubscribe = platform.callService.onVoipToken(setVoipToken);
    return () => {
      unsubscribe();
      // Android also unmounts the app when its activity closes, which must keep the token.
      if (session.getSnapshot().status !== 'ready') platform.push.unregister().catch(logFailure);
    };
  }, [hasGateway, platform, session]);
  return { token, voipToken };
}

/** Tells the server how to wake this phone, and which pushes it does not need. */
export function usePushSubscription(): void {
  const { t } = useTranslation('notifications');
  const { api, realtime } = useAccountServices();
  const { token, voipToken } = usePushTokens();
  const messageAlert = useAtomValue(messageNotificationsEnabledAtom) ? t('newMessage') : '';
  const mutedConversationIds = useMessagingQuery(
    'conversationList',
    useCallback(
      ({ queries }) =>
        token
          ? queries.listConversationIds({ filter: 'muted', limit: MAX_MUTED_CONVERSATION_COUNT })
          : [],
      [token],
    ),
  );

  useEffect(() => {
    if (!token) return;
    const subscription = {
      platform: token.platform,
      token: token.value,
      voip_token: voipToken,
      message_alert: messageAlert,
      muted_conversation_ids: mutedConversationIds,
    };
    const saveSubscription = (): void =>
      void api.push.saveSubscription(subscription).catch(logFailure);
    const skipPush = ({ id }: { id: string }): void => realtime.send('push.skip', { id });
    saveSubscription();
    const unsubscribeFunctions = [
      realtime.on('ready', saveSubscription),
      realtime.on('message.new', skipPush),
      realtime.on('call.ring', skipPush),
      realtime.on('meeting.reminder', skipPush),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [api, messageAlert, mutedConversationIds, realtime, token, voipToken]);
}
