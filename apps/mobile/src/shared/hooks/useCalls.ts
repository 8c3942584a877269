import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallPeer, CallSession } from '../services/calls';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';
import { useAppServices } from './useServices';

export function useCallSession(): CallSession | null {
  const { calls } = useAppServices();
  return useSyncExternalStore(calls.subscribe, calls.getSnapshot);
}

/** During a call, the returned function shows that call instead of starting another. */
export function useStartCall(): (peer: CallPeer, options: { hasVideo: boolean }) => Promise<void> {
  const { t } = useTranslation('calls');
  const { calls, meetings } = useAppServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  return async (peer, options) => {
    if (calls.getOpenSession()) return navigation.navigate('Call', undefined, { pop: true });
    const canStart =
      meetings.getSnapshot() === null ||
      (await confirm({
        title: t('leaveMeeting.title'),
        message: t('leaveMeeting.message', { name: peer.displayName }),
        confirmLabel: t('leaveMeeting.confirm'),
      }));
    if (canStart) calls.startCall(peer, options);
  };
}
