import { useEffect } from 'react';

import { useAppState, useToast } from '@/shared/hooks';
import type { MediaSession } from '@/shared/services/media';

export function useIsInBackground(): boolean {
  return useAppState() === 'background';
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
