import type { AppWindow } from '@/platform/appWindow';

/** A browser has no system bars or app switcher. */
export const appWindow: AppWindow = {
  setColorScheme: () => undefined,
  setHiddenInAppSwitcher: () => Promise.resolve(),
};
