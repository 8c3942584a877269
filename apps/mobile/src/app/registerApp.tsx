import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { initI18n } from '@/i18n';
import type { PlatformServices } from '@/platform';
import { createAppServices, type AppServices } from '@/shared/services/appServices';
import type { AppConfig } from '@/shared/services/session/types';

import { App } from './App';

export function registerApp({
  platform,
  config,
  RootWrapper = Fragment,
}: {
  platform: PlatformServices;
  config: AppConfig;
  RootWrapper?: ComponentType<PropsWithChildren>;
}): AppServices {
  void SplashScreen.preventAutoHideAsync();
  initI18n(getLocales()[0].languageTag);
  const services = createAppServices(platform, config);
  void services.session.restore();
  registerRootComponent(() => (
    <RootWrapper>
      <App services={services} />
    </RootWrapper>
  ));
  return services;
}
