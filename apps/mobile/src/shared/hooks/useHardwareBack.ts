import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsAppCovered } from './useIsAppVisible';

/**
 * Calls `onBack` instead of navigating when Android's back button is pressed, unless another screen
 * or the app lock hides the caller. The handler that was enabled last takes precedence.
 */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const isCovered = useIsAppCovered();
  const handleBack = useEffectEvent((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || isCovered || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isCovered, isEnabled]);
}
