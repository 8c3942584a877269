const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff, with jitter so that clients do not all return together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}
