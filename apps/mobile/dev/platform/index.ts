import type { PlatformServices } from '@/platform';

import { nobleCrypto } from './crypto';
import { database } from './database';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
import { fileStore } from './fileStore';
import { mediaAudio } from './mediaAudio';
import { highSecurityMediaEngine, mediaEngine } from './mediaEngine';
import { network } from './network';
import { qrScanner } from './qrScanner';
import { socket } from './socket';
import { keyValueStore, secureStore } from './storage';
import { webView } from './webView';

export const previewPlatform: PlatformServices = {
  crypto: nobleCrypto,
  database,
  dateTimePicker,
  deviceInfo,
  fileStore,
  highSecurityMediaEngine,
  keyValueStore,
  layoutDirection,
  localAuthentication,
  mediaAudio,
  mediaEngine,
  network,
  qrScanner,
  secureStore,
  socket,
  webView,
};
