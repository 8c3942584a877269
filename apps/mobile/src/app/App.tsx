import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';

import type { AppServices } from '@/shared/services/appServices';
import { fontAssets } from '@/theme/fontAssets';

import { AppProviders } from './AppProviders';
import { createQueryClient } from './queryClient';
import { SessionRoot } from './SessionRoot';

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.platform.network));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // After a font error, text renders in the system font.
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <SessionRoot />
    </AppProviders>
  );
}
