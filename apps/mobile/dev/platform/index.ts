import type { PlatformServices } from '@/platform';

import { nobleCrypto } from './crypto';
import { database } from './database';
import { deviceInfo } from './deviceInfo';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
import { fileStore } from './fileStore';
import { network } from './network';
import { qrScanner } from './qrScanner';
import { socket } from './socket';
import { keyValueStore, secureStore } from './storage';
import { webView } from './webView';

export const previewPlatform: PlatformServices = {
  crypto: nobleCrypto,
  database,
  deviceInfo,
  fileStore,
  keyValueStore,
  layoutDirection,
  localAuthentication,
  network,
  qrScanner,
  secureStore,
  socket,
  webView,
};
