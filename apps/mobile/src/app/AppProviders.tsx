import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PlatformServices } from '@/platform';
import { PlatformContext } from '@/shared/hooks';
import { ThemeContext, usePreferredTheme } from '@/theme';

import { RenderErrorBoundary } from './RenderErrorBoundary';

interface AppProvidersProps {
  platform: PlatformServices;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ platform, queryClient, children }: AppProvidersProps): ReactNode {
  const theme = usePreferredTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <RenderErrorBoundary>
              <PlatformContext value={platform}>
                <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
              </PlatformContext>
            </RenderErrorBoundary>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
