import i18next from 'i18next';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import type { LayoutDirection } from '@/platform/layoutDirection';

const STORAGE_KEY = 'layoutDirection';
const directionAtom = atom('ltr');

function applyDirection(direction: string): void {
  I18nManager.isRTL = direction === 'rtl';
  document.dir = direction;
  getDefaultStore().set(directionAtom, direction);
}

applyDirection(localStorage.getItem(STORAGE_KEY) ?? 'ltr');

// Screenshots dispatch this event to show the current screen in another language, without a restart.
window.addEventListener('previewlanguage', (event) => {
  const languageTag = (event as CustomEvent<string>).detail;
  applyDirection(i18next.dir(languageTag));
  void i18next.changeLanguage(languageTag);
});

// react-native-web has a fixed `I18nManager`, and mirrors the layout under a `dir` prop instead.
export function DirectionRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <View {...{ dir: useAtomValue(directionAtom) }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export const layoutDirection: LayoutDirection = {
  set: (direction) => localStorage.setItem(STORAGE_KEY, direction),
  restartApp: async () => location.reload(),
};
