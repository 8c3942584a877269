import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { appWindow } from './appWindow';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  [true, 'enableAppSwitcherProtectionAsync', 'preventScreenCaptureAsync'],
  [false, 'disableAppSwitcherProtectionAsync', 'allowScreenCaptureAsync'],
] as const)(
  'with isHidden %s, calls %s on iOS and %s on Android',
  async (isHidden, ios, android) => {
    await appWindow.setHiddenInAppSwitcher(isHidden);

    expect(ScreenCapture[Platform.OS === 'ios' ? ios : android]).toHaveBeenCalledTimes(1);
  },
);

it("returns to the phone's colour scheme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  appWindow.setColorScheme(null);

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
