import { usePreventRemove } from '@react-navigation/native';
import { atom, useSetAtom, useStore } from 'jotai';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAppNavigation } from '@/shared/hooks';

const activeRecordingAtom = atom<{ saveAsDraft: () => Promise<void> } | null>(null);

/** Calls `saveAsDraft` when the screen is left, the app is backgrounded or a call interrupts. */
export function useRecordingInterruptions(
  isRecording: boolean,
  saveAsDraft: () => Promise<void>,
): void {
  const navigation = useAppNavigation();
  const setActiveRecording = useSetAtom(activeRecordingAtom);
  const handleInterruption = useEffectEvent(saveAsDraft);

  // Unmounting releases the native recorder, so the recording has to be finished first.
  usePreventRemove(isRecording, ({ data }) =>
    saveAsDraft().then(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (!isRecording) return;
    setActiveRecording({ saveAsDraft: () => handleInterruption() });
    const unsubscribeFromBlur = navigation.addListener('blur', () => handleInterruption());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void handleInterruption();
    });
    return () => {
      setActiveRecording(null);
      unsubscribeFromBlur();
      appStateSubscription.remove();
    };
  }, [isRecording, navigation, setActiveRecording]);
}

/**
 * Returns a function for an incoming call. It keeps any recording in progress as a draft, and
 * resolves when the microphone is free.
 */
export function useInterruptVoiceRecording(): () => Promise<void> {
  const store = useStore();
  return useCallback(async () => store.get(activeRecordingAtom)?.saveAsDraft(), [store]);
}
