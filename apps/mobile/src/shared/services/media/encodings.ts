import { VideoPreset, VideoQuality, type TrackPublishDefaults } from 'livekit-client';

import type { MediaSessionConfig } from './types';

// A step sends its own layer, the lower layers and audio within the bandwidth that it requires.
export const VIDEO_PRESETS = {
  '360p': new VideoPreset(640, 360, 260_000, 20),
  '720p': new VideoPreset(1280, 720, 850_000, 30),
  '1080p': new VideoPreset(1920, 1080, 1_800_000, 30),
};

export const SIMULCAST_LAYERS = {
  '360p': VideoQuality.LOW,
  '720p': VideoQuality.MEDIUM,
  '1080p': VideoQuality.HIGH,
};

export function createPublishDefaults({
  maxQualityStep,
}: MediaSessionConfig): TrackPublishDefaults {
  const topPreset = VIDEO_PRESETS[maxQualityStep];
  return {
    audioPreset: { maxBitrate: 32_000, priority: 'high' },
    videoCodec: 'vp8',
    backupCodec: false,
    simulcast: true,
    videoEncoding: topPreset.encoding,
    videoSimulcastLayers: Object.values(VIDEO_PRESETS).filter(
      (preset) => preset.height < topPreset.height,
    ),
    screenShareEncoding: { maxBitrate: 1_500_000, maxFramerate: 15 },
    // Resolution changes by whole steps; within a step the frame rate gives way.
    degradationPreference: 'maintain-resolution',
  };
}
