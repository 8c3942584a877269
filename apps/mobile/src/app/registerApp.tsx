import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { initI18n } from '@/i18n';
import type { PlatformServices } from '@/platform';
import { createAppServices, type AppServices } from '@/shared/services/appServices';
import type { AppConfig } from '@/shared/services/session/types';

import { App } from './App';

export function registerApp({
  platform,
  config,
}: {
  platform: PlatformServices;
  config: AppConfig;
}): AppServices {
  void SplashScreen.preventAutoHideAsync();
  initI18n(getLocales()[0].languageTag);
  const services = createAppServices(platform, config);
  void services.session.restore();
  registerRootComponent(() => <App services={services} />);
  return services;
}
