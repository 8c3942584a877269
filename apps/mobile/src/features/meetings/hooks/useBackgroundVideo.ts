import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useToast } from '@/shared/hooks';
import type { MediaSession } from '@/shared/services/media';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}

/** Phones stop the camera of a background app, which others would see as a frozen picture. */
export function useBackgroundCameraPause(media: MediaSession): void {
  const isInBackground = useIsInBackground();
  const { showError } = useToast();
  useEffect(() => {
    if (!isInBackground || media.getSnapshot().camera !== 'on') return;
    media.execute({ type: 'setCamera', isEnabled: false }).catch(showError);
    return () => void media.execute({ type: 'setCamera', isEnabled: true }).catch(showError);
  }, [isInBackground, media, showError]);
}
