import type { ComponentType } from 'react';

export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}

export interface WebView {
  /** Displays a bundled document, without scripts or navigation. It fills its parent. */
  HtmlView: ComponentType<HtmlViewProps>;
}
