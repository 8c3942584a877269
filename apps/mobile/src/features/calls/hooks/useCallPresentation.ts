import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useInterruptVoiceRecording } from '@/features/chats';
import { useAppNavigation, useAppServices, useToast } from '@/shared/hooks';
import type { CallSession, CallSnapshot } from '@/shared/services/calls';

import { describeOutcome, hasOutcomeScreen } from '../utils/outcomes';
import { CALLS_QUERY_KEY } from './useCallHistory';

/** Opens the call screen once for `session`, over whatever the user is doing. */
export function useShowCallScreen(session: CallSession): void {
  const navigation = useAppNavigation();
  const sheets = useBottomSheetModal();
  const interruptRecording = useInterruptVoiceRecording();

  const showCallScreen = useEffectEvent(async () => {
    Keyboard.dismiss();
    sheets.dismissAll();
    await interruptRecording();
    navigation.navigate('Call', undefined, { pop: true });
  });
  useEffect(() => void showCallScreen(), [session]);
}

/** Dismisses an ended call with a toast, unless the call screen is showing its outcome. */
export function useDismissEndedCall(snapshot: CallSnapshot, isMinimised: boolean): void {
  const { calls } = useAppServices();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();

  useEffect(() => {
    if (snapshot.status !== 'ended') return;
    // `call.cancel` refreshes the history too, but it can be lost.
    void queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY });
    if (hasOutcomeScreen(snapshot.reason) && !isMinimised) return;
    const outcome = describeOutcome(snapshot.reason);
    if (snapshot.reason === 'failed') showError(snapshot.error);
    else if (outcome) showToast(outcome);
    calls.dismissEndedCall();
  }, [calls, isMinimised, queryClient, showError, showToast, snapshot]);
}
