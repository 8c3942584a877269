import type { PlatformServices } from '@/platform';

import { appWindow } from './appWindow';
import { audioPlayer } from './audioPlayer';
import { callService } from './callService';
import { contacts } from './contacts';
import { nobleCrypto } from './crypto';
import { database } from './database';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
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
  appWindow,
  audioPlayer,
  callService,
  contacts,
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
  mediaFiles,
  network,
  push,
  qrScanner,
  secureStore,
  socket,
  webView,
};
