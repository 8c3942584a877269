import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useAccountServices, usePlatform, useToast } from '@/shared/hooks';

const PROMPT_SHOWN_KEY = 'notificationPromptShown';

interface NotificationPermissionState {
  isDenied: boolean;
  /** Shows the system prompt, or the system settings when the prompt does not grant permission. */
  enableNotifications: () => void;
}

/** The permission is read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermissionState {
  const { push } = usePlatform();
  const { showError } = useToast();
  const { data: permission, refetch } = useQuery({
    queryKey: ['permissions', 'notifications'],
    queryFn: () => push.getPermission(),
  });

  const requestPermission = async (): Promise<void> => {
    if ((await push.requestPermission()) !== 'granted') await Linking.openSettings();
    await refetch();
  };
  return {
    isDenied: permission !== undefined && permission !== 'granted',
    enableNotifications: () => void requestPermission().catch(showError),
  };
}

/** Shows the system prompt once, after the first sign-in. */
export function useInitialNotificationPrompt(): void {
  const { push } = usePlatform();
  const { keyValueStore } = useAccountServices();
  const { showError } = useToast();
  useEffect(() => {
    const promptOnce = async (): Promise<void> => {
      if (await keyValueStore.get(PROMPT_SHOWN_KEY)) return;
      await keyValueStore.set(PROMPT_SHOWN_KEY, 'true');
      await push.requestPermission();
    };
    promptOnce().catch(showError);
  }, [keyValueStore, push, showError]);
}
