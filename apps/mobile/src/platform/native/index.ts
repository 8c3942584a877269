import type { PlatformServices } from '..';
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
