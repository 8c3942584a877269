import type { MediaAudio } from '@/platform/mediaAudio';

/** A browser has no audio session, and plays through the computer's default output. */
export const mediaAudio: MediaAudio = {
  startSession: () => Promise.resolve(),
  stopSession: () => Promise.resolve(),
  listRoutes: () => Promise.resolve(['speaker']),
  getCurrentRoute: () => Promise.resolve('speaker'),
  selectRoute: () => Promise.resolve(),
};
