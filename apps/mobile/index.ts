import { registerApp } from '@/app/registerApp';
import { nativePlatform } from '@/platform/native';

const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!defaultServerUrl)
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is bundled');

registerApp({
  platform: nativePlatform,
  config: { defaultServerUrl, allowInsecureServers: __DEV__ },
});
