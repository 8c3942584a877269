import type { EventEmitter } from 'eventemitter3';

import type { MediaCommand, MediaEvents, MediaSnapshot } from './types';

/** This phone's camera, microphone and relay connection, for one meeting or call. */
export interface MediaSession {
  readonly events: EventEmitter<MediaEvents>;
  getSnapshot(): MediaSnapshot;
  execute(command: MediaCommand): Promise<void>;
  /** Disconnects and releases the camera and microphone. Idempotent. */
  close(): Promise<void>;
}
