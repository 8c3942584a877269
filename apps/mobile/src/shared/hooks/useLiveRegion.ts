import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` on iOS, which ignores `aria-live`. */
export function useLiveRegion(message: string | null): void {
  useEffect(() => {
    if (message === null || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
