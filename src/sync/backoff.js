const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Returns a delay from 1 s to 60 s that doubles with `failureCount`, less up to half as jitter. */
export function getRetryDelayMs(failureCount, random) {
  const upperBoundMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return Math.round((upperBoundMs * (1 + random())) / 2);
}
