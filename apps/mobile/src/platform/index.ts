import type { AppWindow } from './appWindow';
import type { AudioPlayerFactory } from './audioPlayer';
import type { CallService } from './callService';
import type { ContactsProvider } from './contacts';
import type { CryptoProvider } from './crypto';
import type { Database } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { LayoutDirection } from './layoutDirection';
import type { LocalAuthentication } from './localAuthentication';
import type { MediaAudio } from './mediaAudio';
import type { HighSecurityMediaEngine, MediaEngine } from './mediaEngine';
import type { MediaFiles } from './mediaFiles';
import type { Network } from './network';
import type { PushService } from './push';
import type { QrScanner } from './qrScanner';
import type { SecureStore } from './secureStore';
import type { SocketFactory } from './socket';
import type { WebView } from './webView';

/** The modules that need a phone. The entry point builds them and passes them to `App`. */
export interface PlatformServices {
  appWindow: AppWindow;
  audioPlayer: AudioPlayerFactory;
  callService: CallService;
  contacts: ContactsProvider;
  crypto: CryptoProvider;
  database: Database;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  fileStore: FileStore;
  highSecurityMediaEngine: HighSecurityMediaEngine;
  keyValueStore: KeyValueStore;
  layoutDirection: LayoutDirection;
  localAuthentication: LocalAuthentication;
  mediaAudio: MediaAudio;
  mediaEngine: MediaEngine;
  mediaFiles: MediaFiles;
  network: Network;
  push: PushService;
  qrScanner: QrScanner;
  secureStore: SecureStore;
  socket: SocketFactory;
  webView: WebView;
}
