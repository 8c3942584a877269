import { EventEmitter } from 'eventemitter3';

import type { MediaEngine } from '@/platform/mediaEngine';
import {
  INITIAL_MEDIA_SNAPSHOT,
  type MediaCommand,
  type MediaEvents,
  type MediaSession,
  type MediaSnapshot,
} from '@/shared/services/media';

/** Node has no WebRTC, so its calls only record what they would do with the relay. */
export class RecordingMediaSession implements MediaSession {
  readonly events = new EventEmitter<MediaEvents>();
  frameKey?: number[];
  private snapshot = INITIAL_MEDIA_SNAPSHOT;

  getSnapshot = (): MediaSnapshot => this.snapshot;

  async execute(command: MediaCommand): Promise<void> {
    if (command.type === 'setFrameKey') this.frameKey = command.keyBytes;
    if (command.type === 'connect') this.snapshot = { ...this.snapshot, connection: 'connected' };
  }

  async close(): Promise<void> {
    this.snapshot = INITIAL_MEDIA_SNAPSHOT;
  }
}

export const mediaEngine: MediaEngine = {
  createSession: () => ({ session: new RecordingMediaSession(), Surface: () => null }),
};
