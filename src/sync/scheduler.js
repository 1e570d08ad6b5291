import { getRetryDelayMs } from './backoff';

const POLL_INTERVAL_MS = 60_000;

/**
 * Runs one sync at a time: on request, with backoff after a failure, and at an interval while
 * `shouldPoll()`. `runSync` resolves to whether it succeeded, and never rejects.
 */
export function createScheduler({ runSync, canSync, shouldPoll, clock, random }) {
  let currentRun = null;
  let nextRun = null;
  let timer = null;
  let failureCount = 0;

  const cancelTimer = () => clock.clearTimeout(timer);

  function pollServer() {
    if (shouldPoll()) requestSync();
  }

  function finishRun(hasSucceeded) {
    currentRun = null;
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!canSync()) return;
    timer = hasSucceeded
      ? clock.setTimeout(pollServer, POLL_INTERVAL_MS)
      : clock.setTimeout(requestSync, getRetryDelayMs(failureCount, random));
  }

  async function startRun() {
    nextRun = null;
    cancelTimer();
    if (!canSync()) return;
    // Assign currentRun before runSync notifies any listener, which may itself request a sync.
    currentRun = Promise.resolve().then(runSync).then(finishRun);
    await currentRun;
  }

  /** Resolves at the end of a sync that started after this call. Requests share that sync. */
  function requestSync() {
    if (currentRun) nextRun ??= currentRun.then(startRun);
    return nextRun ?? startRun();
  }

  return { requestSync, cancelTimer };
}
