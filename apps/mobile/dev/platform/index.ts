import type { PlatformServices } from '@/platform';

import { deviceInfo } from './deviceInfo';
import { network } from './network';
import { qrScanner } from './qrScanner';
import { socket } from './socket';
import { keyValueStore, secureStore } from './storage';
import { webView } from './webView';

export const previewPlatform: PlatformServices = {
  deviceInfo,
  keyValueStore,
  network,
  qrScanner,
  secureStore,
  socket,
  webView,
};
