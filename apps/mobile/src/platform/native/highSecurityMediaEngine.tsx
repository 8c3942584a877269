import { useEffect, useRef, type ReactNode } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { PageSession } from '@/shared/services/media/PageSession';

import { mediaPageHtml } from '../../../media-page/bundle.generated';
import type { HighSecurityMediaEngine } from '../mediaEngine';
import { getMediaConfig } from './mediaConfig';

// Capture and WebCrypto need a secure context. Nothing is loaded from this reserved name.
const PAGE_URL = 'https://media.conclave.invalid/';
const PAGE_SOURCE = { html: mediaPageHtml, baseUrl: PAGE_URL };
// A URL outside this list would open in the system browser instead of being refused below.
const ORIGIN_WHITELIST = ['*'];

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

/** The native frame cryptor derives only 128-bit keys, so these rooms run in a WebView. */
export const highSecurityMediaEngine: HighSecurityMediaEngine = {
  createSession() {
    const session = new PageSession({ ...getMediaConfig(), isRightToLeft: I18nManager.isRTL });

    function Surface(): ReactNode {
      const webViewRef = useRef<WebView>(null);
      const postToPage = (message: string): void =>
        webViewRef.current?.injectJavaScript(`receiveRequest(${JSON.stringify(message)}); true;`);
      // Android unmounts the app, and with it the page, when the user removes it from Recents.
      useEffect(() => () => session.reportCrash(), []);
      return (
        <WebView
          ref={webViewRef}
          source={PAGE_SOURCE}
          originWhitelist={ORIGIN_WHITELIST}
          onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
          onMessage={({ nativeEvent }) => session.receiveMessage(nativeEvent.data, postToPage)}
          onContentProcessDidTerminate={() => session.reportCrash()}
          onRenderProcessGone={() => session.reportCrash()}
          allowsInlineMediaPlayback
          mediaPlaybackRequiresUserAction={false}
          mediaCapturePermissionGrantType="grant"
          scrollEnabled={false}
          containerStyle={StyleSheet.absoluteFill}
          style={styles.page}
        />
      );
    }

    return { session, Surface };
  },
};
