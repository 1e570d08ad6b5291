import { getRetryDelayMs } from './backoff';

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [2, 0, 2000],
  [3, 0.5, 6000],
  [6, 1, 60_000],
  [5000, 0, 30_000],
  [5000, 1, 60_000],
])('after %i failures with random value %d returns %i ms', (failureCount, value, expectedMs) => {
  expect(getRetryDelayMs(failureCount, () => value)).toBe(expectedMs);
});
