import type { PlatformServices } from '..';
import { appWindow } from './appWindow';
import { audioPlayer } from './audioPlayer';
import { callService } from './callService';
import { contacts } from './contacts';
import { cryptoProvider } from './crypto';
import { database } from './database';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { highSecurityMediaEngine } from './highSecurityMediaEngine';
import { keyValueStore } from './keyValueStore';
import { layoutDirection } from './layoutDirection';
import { localAuthentication } from './localAuthentication';
import { mediaAudio } from './mediaAudio';
import { mediaEngine } from './mediaEngine';
import { mediaFiles } from './mediaFiles';
import { network } from './network';
import { push } from './push';
import { qrScanner } from './qrScanner';
import { secureStore } from './secureStore';
import { socket } from './socket';
import { webView } from './webView';

export const nativePlatform: PlatformServices = {
  appWindow,
  audioPlayer,
  callService,
  contacts,
  crypto: cryptoProvider,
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
