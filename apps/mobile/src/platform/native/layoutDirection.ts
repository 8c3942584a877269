import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../layoutDirection';

export const layoutDirection: LayoutDirection = {
  set(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  restartApp: () => reloadAppAsync('The layout direction changed'),
};
