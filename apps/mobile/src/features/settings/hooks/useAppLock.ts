import i18next from 'i18next';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import type { LocalAuthentication } from '@/platform/localAuthentication';
import { useConfirm, usePlatform, useSession, useToast } from '@/shared/hooks';
import { createPreferenceAtom } from '@/shared/state/createPreferenceAtom';

// Pickers and the share sheet put the app in the background, so a short absence does not lock it.
const LOCK_DELAY_MS = 60_000;

const isAppLockEnabledAtom = createPreferenceAtom('isAppLockEnabled', false);
const isAuthenticatedAtom = atom(false);

interface AppLockState {
  isLocked: boolean;
  /** Also true in the app switcher. */
  isContentHidden: boolean;
  unlock: () => Promise<void>;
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

export function useAppLock(): AppLockState {
  const { localAuthentication } = usePlatform();
  const isSignedIn = 'services' in useSession();
  const isEnabled = useAtomValue(isAppLockEnabledAtom) && isSignedIn;
  const [isAuthenticated, setIsAuthenticated] = useAtom(isAuthenticatedAtom);
  const [appState, setAppState] = useState(AppState.currentState);
  const hasPromptedRef = useRef(false);
  const isLocked = isEnabled && !isAuthenticated;
  const isInForeground = appState !== 'background' && appState !== 'inactive';

  const unlock = useCallback(async () => {
    // Removing the phone's passcode requires that passcode, so it counts as authentication.
    const isAvailable = await localAuthentication.isAvailable();
    if (!isAvailable || (await authenticate(localAuthentication))) setIsAuthenticated(true);
  }, [localAuthentication, setIsAuthenticated]);

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (newAppState) => {
      if (newAppState === 'background') backgroundedAt ??= Date.now();
      if (newAppState === 'active' && backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        if (elapsedMs < 0 || elapsedMs >= LOCK_DELAY_MS) setIsAuthenticated(false);
        backgroundedAt = null;
      }
      setAppState(newAppState);
    });
    return () => subscription.remove();
  }, [setIsAuthenticated]);

  // Prompt once per lock: the prompt itself takes the app out of the foreground and back.
  useEffect(() => {
    if (!isLocked) hasPromptedRef.current = false;
    if (!isLocked || !isInForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    void unlock();
  }, [isLocked, isInForeground, unlock]);

  return { isLocked, isContentHidden: isLocked || (isEnabled && !isInForeground), unlock };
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

  return { isEnabled, setEnabled };
}
