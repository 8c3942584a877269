import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { HtmlViewProps, WebView } from '../webView';

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactNode {
  return (
    <NativeWebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // The library opens any URL outside `originWhitelist` in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The document already applies the system font scale.
      textZoom={100}
      nestedScrollEnabled
      style={styles.webView}
    />
  );
}

export const webView: WebView = { HtmlView };
