import i18next from 'i18next';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import type { LocalAuthentication } from '@/platform/localAuthentication';
import { useAppState, useConfirm, usePlatform, useSession, useToast } from '@/shared/hooks';
import { createPreferenceAtom } from '@/shared/state/createPreferenceAtom';

// Pickers and the share sheet put the app in the background, so a short absence does not lock it.
const LOCK_DELAY_MS = 60_000;

/** `null` until the preference has loaded. */
const isAppLockEnabledAtom = createPreferenceAtom<boolean | null>('isAppLockEnabled', false, null);
const isAuthenticatedAtom = atom(false);

interface AppLockState {
  isLocked: boolean;
  /** Also true in the app switcher, and until the preference has loaded. */
  isContentHidden: boolean;
}

interface AppLockSetting {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

function authenticate(localAuthentication: LocalAuthentication): Promise<boolean> {
  return localAuthentication.authenticate({
    promptMessage: i18next.t('appLock.prompt', { ns: 'settings' }),
    cancelLabel: i18next.t('actions.cancel'),
  });
}

// Expected when Android has already destroyed the window.
function logAppSwitcherFailure(error: unknown): void {
  console.warn('Restoring the app switcher snapshot failed', error);
}

export function useAppLock(): AppLockState {
  const { appWindow } = usePlatform();
  const { showError } = useToast();
  const isSignedIn = 'services' in useSession();
  const preference = useAtomValue(isAppLockEnabledAtom);
  const [isAuthenticated, setIsAuthenticated] = useAtom(isAuthenticatedAtom);
  const appState = useAppState();
  const isEnabled = isSignedIn && preference === true;
  const isLoading = isSignedIn && preference === null;
  const isLocked = isEnabled && !isAuthenticated;

  useEffect(() => {
    let backgroundedAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', (newAppState) => {
      if (newAppState === 'background') backgroundedAtMs ??= Date.now();
      if (newAppState === 'active' && backgroundedAtMs !== null) {
        const elapsedMs = Date.now() - backgroundedAtMs;
        if (elapsedMs < 0 || elapsedMs >= LOCK_DELAY_MS) setIsAuthenticated(false);
        backgroundedAtMs = null;
      }
    });
    return () => {
      subscription.remove();
      // Android can destroy the activity and keep JavaScript running, which stops this timing.
      setIsAuthenticated(false);
    };
  }, [setIsAuthenticated]);

  useEffect(() => {
    if (!isEnabled) return;
    appWindow.setHiddenInAppSwitcher(true).catch(showError);
    return () => void appWindow.setHiddenInAppSwitcher(false).catch(logAppSwitcherFailure);
  }, [appWindow, isEnabled, showError]);

  return {
    isLocked,
    isContentHidden: isLoading || isLocked || (isEnabled && appState !== 'active'),
  };
}

/** Shows the system prompt once the app is active. Returns a function that shows it again. */
export function useUnlockPrompt(): () => Promise<void> {
  const { localAuthentication } = usePlatform();
  const setIsAuthenticated = useSetAtom(isAuthenticatedAtom);
  const isActive = useAppState() === 'active';
  const hasPromptedRef = useRef(false);

  const promptToUnlock = useCallback(async () => {
    // Removing the phone's passcode requires that passcode, so it counts as authentication.
    const isAvailable = await localAuthentication.isAvailable();
    if (!isAvailable || (await authenticate(localAuthentication))) setIsAuthenticated(true);
  }, [localAuthentication, setIsAuthenticated]);

  // Only once: the prompt itself takes the app out of the foreground and back.
  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    void promptToUnlock();
  }, [isActive, promptToUnlock]);

  return promptToUnlock;
}

export function useAppLockSetting(): AppLockSetting {
  const { t } = useTranslation(['settings', 'common']);
  const { localAuthentication } = usePlatform();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [isEnabled, storeIsEnabled] = useAtom(isAppLockEnabledAtom);
  const setIsAuthenticated = useSetAtom(isAuthenticatedAtom);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (!(await localAuthentication.isAvailable())) {
      if (!shouldEnable) return storeIsEnabled(false);
      await confirm({
        title: t('appLock.unavailableTitle'),
        message: t('appLock.unavailableMessage'),
        confirmLabel: t('common:actions.close'),
        cancelLabel: null,
      });
      return;
    }
    if (!(await authenticate(localAuthentication))) return;
    setIsAuthenticated(true);
    await storeIsEnabled(shouldEnable);
    if (shouldEnable) showToast(t('appLock.enabled'));
  }

  return { isEnabled: isEnabled === true, setEnabled };
}
