import type { ComponentType } from 'react';

import type { MediaSession } from '@/shared/services/media';

export interface MediaHandle {
  session: MediaSession;
  /**
   * Fills its parent and draws the session's tiles. The high-security engine's session runs inside
   * it, so it must stay mounted, as one instance, until the session has closed.
   */
  Surface: ComponentType;
}

export interface MediaEngine {
  /** An encrypted session sends and plays nothing until it has a frame key. */
  createSession(options: { isEncrypted: boolean }): MediaHandle;
}

/** Its sessions always encrypt frames, with AES-256-GCM, and cannot share the screen. */
export interface HighSecurityMediaEngine {
  createSession(): MediaHandle;
}
