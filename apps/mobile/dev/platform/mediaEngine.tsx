import { useEffect, useRef, type ReactNode } from 'react';
import { I18nManager } from 'react-native';

import type { HighSecurityMediaEngine, MediaEngine } from '@/platform/mediaEngine';
import type { MediaSessionConfig } from '@/shared/services/media';
import { LiveKitSession } from '@/shared/services/media/LiveKitSession';
import { PageSession } from '@/shared/services/media/PageSession';

import { frameWorkerSource, mediaPageHtml } from '../../media-page/bundle.generated';
import { createWorkerFrameCryptor } from '../../media-page/frameCryptor';
import { playAudio, renderVideo } from '../../media-page/renderTracks';

const FILL_STYLE = {
  position: 'absolute',
  zIndex: 0,
  width: '100%',
  height: '100%',
  border: 0,
} as const;

// Gives the page what react-native-webview gives it on a phone.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
  addEventListener('message', ({ source, data }) => source === parent && receiveRequest(data));
</script>`;
const FRAME_HTML = mediaPageHtml.replace('<body>', `<body>${BRIDGE_SCRIPT}`);

/** The preview is a 720p phone unless `localStorage['dev.maxQualityStep']` is `1080p`. */
function getMediaConfig(): MediaSessionConfig {
  const isFullHd = localStorage.getItem('dev.maxQualityStep') === '1080p';
  return { maxQualityStep: isFullHd ? '1080p' : '720p', pixelRatio: window.devicePixelRatio };
}

export const mediaEngine: MediaEngine = {
  createSession({ isEncrypted }) {
    // 128 bits, like the phone's native frame cryptor.
    const cryptor = isEncrypted ? createWorkerFrameCryptor(frameWorkerSource, 128) : undefined;
    const session = new LiveKitSession(getMediaConfig(), cryptor);
    playAudio(session);
    const attachContainer = (container: HTMLDivElement): (() => void) =>
      renderVideo(session, container);
    return { session, Surface: () => <div ref={attachContainer} style={FILL_STYLE} /> };
  },
};

/** Runs the page that ships in the phone app, in an iframe. */
export const highSecurityMediaEngine: HighSecurityMediaEngine = {
  createSession() {
    const session = new PageSession({ ...getMediaConfig(), isRightToLeft: I18nManager.isRTL });

    function Surface(): ReactNode {
      const frameRef = useRef<HTMLIFrameElement>(null);
      useEffect(() => {
        function handleMessage({ source, data }: MessageEvent<string>): void {
          const page = frameRef.current?.contentWindow;
          if (page && source === page)
            session.receiveMessage(data, (message) => page.postMessage(message));
        }
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
      }, []);
      return (
        <iframe
          ref={frameRef}
          name="media-page"
          allow="camera; microphone; autoplay"
          srcDoc={FRAME_HTML}
          style={FILL_STYLE}
        />
      );
    }

    return { session, Surface };
  },
};
