import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useIsAppCovered } from '../hooks/useIsAppVisible';

/** Light status bar content while a screen with a dark top edge is visible. */
export function LightStatusBar(): ReactNode {
  const isCovered = useIsAppCovered();
  return useIsFocused() && !isCovered ? <StatusBar style="light" /> : null;
}
