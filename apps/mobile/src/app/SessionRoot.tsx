import { useQueryClient } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { ConsentScreen } from '@/features/auth';
import { CallOverlay } from '@/features/calls';
import { MeetingOverlay } from '@/features/meetings';
import { AppLockGate, useAppliedLanguage, useMailLanguage } from '@/features/settings';
import { ErrorState, Screen } from '@/shared/components';
import { useAppServices, useSession } from '@/shared/hooks';
import { appearanceAtom } from '@/theme';

import { linking } from './navigation/linking';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';

export function SessionRoot(): ReactNode {
  const { platform, session } = useAppServices();
  const queryClient = useQueryClient();
  const snapshot = useSession();
  const appearance = useAtomValue(appearanceAtom);
  const isLoading = snapshot.status === 'loading';
  const isSignedIn = 'services' in snapshot;
  useAppliedLanguage();
  useMailLanguage();

  useEffect(
    () => platform.appWindow.setColorScheme(appearance === 'system' ? null : appearance),
    [appearance, platform],
  );

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  // The next account must not see this one's cached queries.
  useEffect(() => (isSignedIn ? () => queryClient.clear() : undefined), [isSignedIn, queryClient]);

  switch (snapshot.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <Screen>
          <ErrorState error={snapshot.error} onRetry={() => session.restore()} />
        </Screen>
      );
    // Navigation mounts after Consent, and only then opens the link that launched the app.
    case 'consentRequired':
      return <ConsentScreen />;
    default:
      return (
        <AppLockGate>
          {/* Cleared, so that navigation does not open the link again when it remounts. */}
          <NavigationRoot linking={linking} onReady={clearInitialURL}>
            <RootNavigator status={snapshot.status} />
            <MeetingOverlay />
            <CallOverlay />
          </NavigationRoot>
        </AppLockGate>
      );
  }
}
