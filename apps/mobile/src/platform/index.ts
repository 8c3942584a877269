import type { QrScanner } from './qrScanner';

/** The modules that need a phone. The entry point builds them and passes them to `App`. */
export interface PlatformServices {
  qrScanner: QrScanner;
}
