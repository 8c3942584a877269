import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/app/registerApp';

import { previewPlatform } from './platform';
import { DirectionRoot } from './platform/layoutDirection';

const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8000';

registerApp({
  platform: previewPlatform,
  config: { defaultServerUrl, allowInsecureServers: true },
  RootWrapper: DirectionRoot,
});
