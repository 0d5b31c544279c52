export const MAX_ATTEMPT_COUNT = 10;
const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after attemptCount consecutive failures: exponential, capped, with jitter. */
export function getBackoffDelayMs(attemptCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
