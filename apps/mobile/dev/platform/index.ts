import type { PlatformServices } from '@/platform';

import { qrScanner } from './qrScanner';

export const previewPlatform: PlatformServices = {
  qrScanner,
};
