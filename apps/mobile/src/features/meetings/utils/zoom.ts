import type { Size, Zoom } from '@/shared/services/media';

const MAX_SCALE = 4;

export const NO_ZOOM: Zoom = { scale: 1, translateX: 0, translateY: 0 };

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Limits `zoom` so that the scaled picture still covers an area of `size`. */
export function clampZoom(zoom: Zoom, size: Size): Zoom {
  const scale = clampNumber(zoom.scale, 1, MAX_SCALE);
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    translateX: clampNumber(zoom.translateX, -maxX, maxX),
    translateY: clampNumber(zoom.translateY, -maxY, maxY),
  };
}
