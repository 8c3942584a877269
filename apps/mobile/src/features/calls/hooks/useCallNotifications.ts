import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useAppNavigation, usePlatform } from '@/shared/hooks';
import type { Call } from '@/shared/services/calls';

import { isMissedCall } from '../utils/history';
import { CALLS_QUERY_KEY } from './useCallHistory';

/** Keeps the history current, and shows a notification for each missed call. */
export function useCallNotifications(): void {
  const { t } = useTranslation('calls');
  const { push } = usePlatform();
  const { realtime, userId } = useAccountServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  const notifyIfMissed = useEffectEvent((call: Call) => {
    if (!isMissedCall(call, userId)) return;
    void push.showNotification({
      id: call.id,
      title: call.caller.display_name,
      body: t(call.has_video ? 'video.missed' : 'audio.missed'),
      data: { missedCallId: call.id },
    });
  });

  useEffect(() => {
    const refreshHistory = (): void =>
      void queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY });
    const unsubscribeFunctions = [
      realtime.on('ready', refreshHistory),
      realtime.on('call.cancel', refreshHistory),
      realtime.on('call.cancel', (call) => notifyIfMissed(call)),
      push.onOpen(
        ({ missedCallId }) =>
          missedCallId && navigation.navigate('Home', { screen: 'Calls' }, { pop: true }),
      ),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, push, queryClient, realtime]);
}
