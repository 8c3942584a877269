import type { PlatformServices } from '..';
import { cryptoProvider } from './crypto';
import { database } from './database';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { keyValueStore } from './keyValueStore';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
import { network } from './network';
import { qrScanner } from './qrScanner';
import { secureStore } from './secureStore';
import { socket } from './socket';
import { webView } from './webView';

export const nativePlatform: PlatformServices = {
  crypto: cryptoProvider,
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
