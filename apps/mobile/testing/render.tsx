import type { NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import { useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { NavigationRoot } from '@/app/navigation/NavigationRoot';
import { initI18n } from '@/i18n';
import type { AppServices } from '@/shared/services/appServices';

import { createFakeAppServices, type FakeServicesOptions } from './accounts';

// A first render compiles the modules that it loads, which can outlast the default second.
configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();

initI18n('en-GB');

function createTestQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
}

export function TestProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>) {
  const [queryClient] = useState(createTestQueryClient);
  return (
    <JotaiProvider>
      <AppProviders services={services} queryClient={queryClient}>
        {children}
      </AppProviders>
    </JotaiProvider>
  );
}

interface RenderOptions extends FakeServicesOptions {
  params?: object;
}

/**
 * Renders `component` as the only screen of a stack, inside the app's providers. Navigation to any
 * other screen is reported to `onNavigate(name, params)`, and back navigation to `onGoBack()`.
 */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  { params, ...servicesOptions }: RenderOptions = {},
) {
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();
  const reportAction = ({ payload }: NavigationAction) => {
    const target = payload as { name?: string; params?: object } | undefined;
    return target?.name ? onNavigate(target.name, target.params) : onGoBack();
  };

  await renderAsync(
    <TestProviders services={createFakeAppServices(servicesOptions)}>
      <NavigationRoot onUnhandledAction={reportAction}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={component as ComponentType}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationRoot>
    </TestProviders>,
  );
  return { onNavigate, onGoBack };
}

export function renderElement(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
