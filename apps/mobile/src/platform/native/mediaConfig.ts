import { totalMemory } from 'expo-device';
import { PixelRatio } from 'react-native';

import type { MediaSessionConfig } from '@/shared/services/media';

// Three VP8 layers are encoded in software. Memory is the best available proxy for the processor.
const FULL_HD_MEMORY_BYTES = 5 * 2 ** 30;

export function getMediaConfig(): MediaSessionConfig {
  return {
    maxQualityStep: (totalMemory ?? 0) >= FULL_HD_MEMORY_BYTES ? '1080p' : '720p',
    pixelRatio: PixelRatio.get(),
  };
}
