import type { PlatformServices } from '..';
import { qrScanner } from './qrScanner';

export const nativePlatform: PlatformServices = {
  qrScanner,
};
