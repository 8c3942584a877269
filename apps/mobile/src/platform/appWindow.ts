/** The system's presentation of the app. */
export interface AppWindow {
  /** Applies to system dialogs, pickers and bars. `null` follows the phone's setting. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
  /** On Android this also blocks screenshots and screen recording of the app. */
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
