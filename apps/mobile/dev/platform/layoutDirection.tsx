import type { PropsWithChildren, ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import type { LayoutDirection } from '@/platform/layoutDirection';

const STORAGE_KEY = 'layoutDirection';
const startupDirection = localStorage.getItem(STORAGE_KEY) ?? 'ltr';

// react-native-web has a fixed `I18nManager`, and mirrors the layout under a `dir` prop instead.
export function DirectionRoot({ children }: PropsWithChildren): ReactNode {
  if (startupDirection === 'ltr') return children;
  return (
    <View {...{ dir: startupDirection }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
I18nManager.isRTL = startupDirection === 'rtl';
document.dir = startupDirection;

// React Native mirrors `textAlign` in a right-to-left layout, and react-native-web does not.
const alignmentStyles = document.head.appendChild(document.createElement('style'));
alignmentStyles.textContent = `
  html[dir='rtl'] [style*='text-align: left'] { text-align: right !important }
  html[dir='rtl'] [style*='text-align: right'] { text-align: left !important }
  html [style*='text-align: left'][style*='direction: '] { text-align: start !important }
`;

export const layoutDirection: LayoutDirection = {
  set: (direction) => localStorage.setItem(STORAGE_KEY, direction),
  restartApp: async () => location.reload(),
};
