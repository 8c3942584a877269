import type { ReactNode } from 'react';

import type { HtmlViewProps, WebView } from '@/platform/webView';

function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactNode {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

export const webView: WebView = { HtmlView };
