import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, usePlatform, useSession, useToast } from '@/shared/hooks';
import { formatTime } from '@/shared/utils';

import { MEETINGS_QUERY_KEY } from './useMeetingQueries';

/** Keeps meeting queries current and raises reminders, while an account is signed in. */
export function useMeetingEvents(): void {
  const { t } = useTranslation('meetings');
  const accountSession = useSession();
  const { push } = usePlatform();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const realtime = accountSession.status === 'ready' ? accountSession.services.realtime : null;

  useEffect(() => {
    if (!realtime) return;
    const refetchMeetings = async (): Promise<void> => {
      // Invalidation alone would reuse a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey: MEETINGS_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: MEETINGS_QUERY_KEY });
    };
    const unsubscribeFunctions = [
      realtime.on('meeting.list_change', refetchMeetings),
      realtime.onStatusChange((status) => status === 'connected' && refetchMeetings()),
      realtime.on('meeting.reminder', ({ id, title, start_at }) => {
        const body = t('reminder', { time: formatTime(start_at) });
        push.showNotification({ id, title, body, data: { meetingId: id } }).catch(showError);
      }),
      push.onOpen(({ meetingId }) => {
        if (typeof meetingId === 'string') navigation.navigate('PreJoin', { meetingId });
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, push, queryClient, realtime, showError, t]);
}
