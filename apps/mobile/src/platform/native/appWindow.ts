import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import type { AppWindow } from '../appWindow';

const MAX_BLUR_INTENSITY = 1;

export const appWindow: AppWindow = {
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),

  setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android takes its snapshot before JavaScript can render a cover, so it needs FLAG_SECURE.
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
