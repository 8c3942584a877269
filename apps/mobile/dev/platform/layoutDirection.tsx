import type { PropsWithChildren, ReactNode } from 'react';
import { AppRegistry, I18nManager, View } from 'react-native';

import type { LayoutDirection } from '@/platform/layoutDirection';

const STORAGE_KEY = 'layoutDirection';
const startupDirection = localStorage.getItem(STORAGE_KEY) ?? 'ltr';

// react-native-web has a fixed `I18nManager`, and mirrors the layout under a `dir` prop instead.
function DirectionRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <View {...{ dir: startupDirection }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
I18nManager.isRTL = startupDirection === 'rtl';
document.dir = startupDirection;
AppRegistry.setWrapperComponentProvider(() => DirectionRoot);

export const layoutDirection: LayoutDirection = {
  set: (direction) => localStorage.setItem(STORAGE_KEY, direction),
  restartApp: async () => location.reload(),
};
