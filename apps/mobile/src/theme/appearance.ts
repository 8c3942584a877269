import { useAtomValue } from 'jotai';
import { useColorScheme } from 'react-native';

import { createPreferenceAtom } from '@/shared/state/createPreferenceAtom';

import { darkTheme, lightTheme, type Theme } from './themes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

export const appearanceAtom = createPreferenceAtom<Appearance>('appearance', 'system');

export function usePreferredTheme(): Theme {
  const appearance = useAtomValue(appearanceAtom);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
