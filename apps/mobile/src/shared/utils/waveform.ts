const SILENCE_DECIBELS = -50;

/** Maps a microphone level in dBFS to an amplitude in 0..1. */
export function toAmplitude(decibels: number = SILENCE_DECIBELS): number {
  const amplitude = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
  return Math.round(amplitude * 100) / 100;
}

/** Returns `barCount` amplitudes, each the peak of its share of `amplitudes`. */
export function resampleWaveform(amplitudes: number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * amplitudes.length) / barCount);
    const end = Math.floor(((index + 1) * amplitudes.length) / barCount);
    return Math.max(0, ...amplitudes.slice(start, Math.max(end, start + 1)));
  });
}
