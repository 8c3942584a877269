import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

const reservationCountAtom = atom(0);

/**
 * Marks the audio session as in use by a meeting or call. On iOS, expo-audio and expo-video change
 * the category of the shared AVAudioSession, which stops WebRTC's microphone capture.
 */
export function useReserveAudioSession(isActive: boolean): void {
  const setReservationCount = useSetAtom(reservationCountAtom);
  useEffect(() => {
    if (!isActive) return;
    setReservationCount((count) => count + 1);
    return () => setReservationCount((count) => count - 1);
  }, [isActive, setReservationCount]);
}

export function useIsAudioSessionReserved(): boolean {
  return useAtomValue(reservationCountAtom) > 0;
}
