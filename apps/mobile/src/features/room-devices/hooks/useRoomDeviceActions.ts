import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountServices, useConfirm, useToast } from '@/shared/hooks';
import type { RoomDevice } from '@/shared/services/api/roomDevices';

import { useRefreshRoomDevices } from './useRoomDevices';

interface RoomDeviceActions {
  isPending: boolean;
  startMeeting: () => void;
  castMeeting: (meetingId: string) => void;
  stopCasting: () => void;
  /** Asks for confirmation first. */
  unpairDevice: () => Promise<void>;
}

interface DeviceCommand {
  sendRequest: () => Promise<unknown>;
  toastKey: 'cast.done' | 'cast.stopped' | 'unpair.done';
}

export function useRoomDeviceActions({ id, name }: RoomDevice): RoomDeviceActions {
  const { t } = useTranslation(['rooms', 'meetings']);
  const { roomDevices } = useAccountServices().api;
  const title = t('meetings:list.instantTitle', { name: useAccount().display_name });
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }: DeviceCommand) => sendRequest(),
    onSuccess: (_, { toastKey }) => showToast(t(toastKey, { name })),
    onError: showError,
    onSettled: useRefreshRoomDevices(),
  });

  return {
    isPending,
    startMeeting: () =>
      mutate({ sendRequest: () => roomDevices.startMeeting(id, { title }), toastKey: 'cast.done' }),
    castMeeting: (meetingId) =>
      mutate({
        sendRequest: () => roomDevices.castMeeting(id, { meeting_id: meetingId }),
        toastKey: 'cast.done',
      }),
    stopCasting: () =>
      mutate({ sendRequest: () => roomDevices.stopCasting(id), toastKey: 'cast.stopped' }),
    async unpairDevice() {
      const isConfirmed = await confirm({
        title: t('unpair.title', { name }),
        message: t('unpair.message'),
        confirmLabel: t('actions.unpair'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      mutate({ sendRequest: () => roomDevices.unpairDevice(id), toastKey: 'unpair.done' });
    },
  };
}
