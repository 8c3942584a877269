import type { PlatformServices } from '@/platform';

import { callService } from './callService';
import { nobleCrypto } from './crypto';
import { database } from './database';
import { dateTimePicker } from './dateTimePicker';
import { audioPlayer } from './audioPlayer';
import { contacts } from './contacts';
import { deviceInfo } from './deviceInfo';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
import { fileStore } from './fileStore';
import { mediaAudio } from './mediaAudio';
import { highSecurityMediaEngine, mediaEngine } from './mediaEngine';
import { mediaFiles } from './mediaFiles';
import { network } from './network';
import { push } from './push';
import { qrScanner } from './qrScanner';
import { socket } from './socket';
import { keyValueStore, secureStore } from './storage';
import { webView } from './webView';

export const previewPlatform: PlatformServices = {
  callService,
  crypto: nobleCrypto,
  database,
  dateTimePicker,
  audioPlayer,
  contacts,
  deviceInfo,
  fileStore,
  highSecurityMediaEngine,
  keyValueStore,
  layoutDirection,
  localAuthentication,
  mediaAudio,
  mediaEngine,
  mediaFiles,
  network,
  push,
  qrScanner,
  secureStore,
  socket,
  webView,
};
