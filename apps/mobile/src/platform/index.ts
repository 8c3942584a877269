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
import type { Network } from './network';
import type { QrScanner } from './qrScanner';
import type { SecureStore } from './secureStore';
import type { SocketFactory } from './socket';
import type { WebView } from './webView';

/** The modules that need a phone. The entry point builds them and passes them to `App`. */
export interface PlatformServices {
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
  network: Network;
  qrScanner: QrScanner;
  secureStore: SecureStore;
  socket: SocketFactory;
  webView: WebView;
}
