import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppServicesContext, PlatformContext } from '@/shared/hooks';
import type { AppServices } from '@/shared/services/appServices';
import { ThemeContext, usePreferredTheme } from '@/theme';

import { RenderErrorBoundary } from './RenderErrorBoundary';

interface AppProvidersProps {
  services: AppServices;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps): ReactNode {
  const theme = usePreferredTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <RenderErrorBoundary>
              <PlatformContext value={services.platform}>
                <AppServicesContext value={services}>
                  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
                </AppServicesContext>
              </PlatformContext>
            </RenderErrorBoundary>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
