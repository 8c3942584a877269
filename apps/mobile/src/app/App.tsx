import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import type { PlatformServices } from '@/platform';
import { fontAssets } from '@/theme/fontAssets';

import { AppProviders } from './AppProviders';
import { linking } from './navigation/linking';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { createQueryClient } from './queryClient';

export interface AppProps {
  platform: PlatformServices;
  config: { defaultServerUrl: string };
}

export function App({ platform }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error, text renders in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders platform={platform} queryClient={queryClient}>
      <NavigationRoot linking={linking}>
        <RootNavigator />
      </NavigationRoot>
    </AppProviders>
  );
}
