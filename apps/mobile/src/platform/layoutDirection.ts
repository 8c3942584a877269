export interface LayoutDirection {
  /** Takes effect at the next start of the app. */
  set(direction: 'ltr' | 'rtl'): void;
  restartApp(): Promise<void>;
}
