import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  useAccount,
  useAccountServices,
  useAppNavigation,
  useConfirm,
  useToast,
} from '@/shared/hooks';
import type { MeetingDetails } from '@/shared/services/meetings';

/** The mutation's argument is whether the meeting is end-to-end encrypted. */
export function useInstantMeeting(): UseMutationResult<MeetingDetails, unknown, boolean> {
  const { t } = useTranslation('meetings');
  const { api } = useAccountServices();
  const title = t('list.instantTitle', { name: useAccount().display_name });
  const navigation = useAppNavigation();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (e2ee) => api.meetings.createInstantMeeting({ title, e2ee }),
    onSuccess: ({ meeting }) => navigation.navigate('PreJoin', { meetingId: meeting.id }),
    onError: showError,
  });
}

/** Returns a function that asks for confirmation, cancels the meeting and goes back. */
export function useCancelMeeting(meetingId: string): (includeFollowing: boolean) => Promise<void> {
  const { t } = useTranslation('meetings');
  const { api } = useAccountServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  return async (includeFollowing) => {
    const isConfirmed = await confirm({
      title: t(includeFollowing ? 'cancel.followingTitle' : 'cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.meetings
      .cancelMeeting(meetingId, { include_following: includeFollowing })
      .then(() => navigation.goBack(), showError);
  };
}
