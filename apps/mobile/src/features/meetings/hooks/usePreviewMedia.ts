import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MediaHandle } from '@/platform/mediaEngine';
import { useAppServices, useToast } from '@/shared/hooks';
import { LOCAL_IDENTITY, type VideoTile } from '@/shared/services/media';

/** Opens the camera and microphone. The meeting takes them over, or they close with the screen. */
export function usePreviewMedia(): MediaHandle {
  const { platform, meetings } = useAppServices();
  const { showError } = useToast();
  const [media] = useState(() => platform.mediaEngine.createSession({ isEncrypted: false }));

  useEffect(() => {
    media.session.execute({ type: 'setMicrophone', isEnabled: true }).catch(showError);
    media.session.execute({ type: 'setCamera', isEnabled: true }).catch(showError);
    return () => {
      if (meetings.getSnapshot()?.context.media !== media) media.session.close().catch(showError);
    };
  }, [media, meetings, showError]);
  return media;
}

/** Returns the layout handler of the view that this phone's camera fills. */
export function usePreviewLayout(media: MediaHandle): (event: LayoutChangeEvent) => void {
  const { showError } = useToast();
  return ({ nativeEvent: { layout } }) => {
    const rectangle = { x: 0, y: 0, width: layout.width, height: layout.height };
    const tiles: VideoTile[] = [{ identity: LOCAL_IDENTITY, source: 'camera', rectangle }];
    media.session.execute({ type: 'setTiles', tiles }).catch(showError);
  };
}
