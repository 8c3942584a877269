import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { initI18n } from '@/i18n';

import { App, type AppProps } from './App';

export function registerApp(props: AppProps): void {
  void SplashScreen.preventAutoHideAsync();
  initI18n(getLocales()[0].languageTag);
  registerRootComponent(() => <App {...props} />);
}
