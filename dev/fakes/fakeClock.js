import { setImmediate } from 'node:timers/promises';

/** Resolves once every pending promise callback has run. */
export const flushPromises = () => setImmediate();

/** The sync engine's clock, moved only by `advance`. */
export function createFakeClock(startTime = '2026-06-03T04:00:00Z') {
  const timers = new Set();
  let now = new Date(startTime).getTime();

  const findNextTimer = (endTime) =>
    [...timers].sort((first, second) => first.at - second.at).find(({ at }) => at <= endTime);

  /** Runs the timers that fall due within `durationMs`, in order, and the promises they start. */
  async function advance(durationMs) {
    const endTime = now + durationMs;
    await flushPromises();
    for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
      timers.delete(timer);
      now = timer.at;
      timer.callback();
      await flushPromises();
    }
    now = endTime;
  }

  return {
    now: () => now,
    setTimeout(callback, delayMs) {
      const timer = { callback, at: now + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),

    // Test controls.
    advance,
    getTimerCount: () => timers.size,
  };
}
