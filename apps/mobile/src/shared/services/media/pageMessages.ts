import type { MediaCommand, MediaEvents, MediaSessionConfig } from './types';

export interface PageConfig extends MediaSessionConfig {
  isRightToLeft: boolean;
}

export type PageCommand = MediaCommand | { type: 'open'; config: PageConfig } | { type: 'close' };

/** From the app to the page of a high-security room. */
export interface PageRequest {
  id: number;
  command: PageCommand;
}

/** From the page to the app. */
export type PageMessage =
  | { type: 'loaded' }
  | { type: 'result'; id: number; errorMessage?: string }
  | { type: 'event'; name: keyof MediaEvents; args: MediaEvents[keyof MediaEvents] };
