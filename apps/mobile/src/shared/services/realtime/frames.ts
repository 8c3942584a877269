import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/types';

export const MAX_FRAME_BYTES = 1024 * 1024;

export type ClientEvents = Schemas['ClientEvents'];
export type ServerEvents = Schemas['ServerEvents'];

type FrameOf<Events> = {
  [Type in keyof Events]: { type: Type; data: Events[Type]; ref?: number };
}[keyof Events];

export type ClientFrame = FrameOf<ClientEvents>;
export type ServerFrame = FrameOf<ServerEvents>;

export function encodeFrame(type: keyof ClientEvents, data: unknown, ref?: number): string {
  const text = JSON.stringify({ type, data, ref });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_FRAME_BYTES) {
    const message = `A frame must be at most ${MAX_FRAME_BYTES} bytes, got ${byteCount}.`;
    throw new ApiError({ code: 'frame_too_large', status: 413, message });
  }
  return text;
}

/** Returns null if `text` is not a frame. */
export function decodeFrame(text: string): ServerFrame | null {
  try {
    const frame = JSON.parse(text);
    return typeof frame?.type === 'string' && frame.data instanceof Object ? frame : null;
  } catch {
    return null;
  }
}
