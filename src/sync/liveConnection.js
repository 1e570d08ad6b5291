import { getRetryDelayMs } from './backoff';

const HEARTBEAT_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 15_000;
// The token is not valid, or the business is not active.
const ACCESS_CLOSE_CODES = [4401, 4403];

/**
 * Keeps the /live socket open while enabled, and calls `onChange` whenever there may be something
 * to pull. Android sends no keep-alive, so a heartbeat detects a dead connection.
 */
export function createLiveConnection({ apiClient, clock, random, onChange }) {
  let isEnabled = false;
  let isReady = false;
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function setTimer(callback, delayMs) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(callback, delayMs);
  }

  function connect() {
    setTimer(handleClose, REPLY_TIMEOUT_MS);
    socket = apiClient.openLiveSocket({ onMessage: handleMessage, onClose: handleClose });
  }

  function disconnect() {
    clock.clearTimeout(timer);
    socket?.close();
    socket = null;
    isReady = false;
  }

  function sendPing() {
    setTimer(handleClose, REPLY_TIMEOUT_MS);
    socket.send({ type: 'ping' });
  }

  function handleMessage({ type }) {
    setTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    if (type === 'ready') isReady = true;
    // Reset the backoff only once a connection has lasted: a server may accept and then drop each.
    if (type === 'pong') failureCount = 0;
    // Changes made before the socket was ready were not announced.
    if (type === 'ready' || type === 'changed') onChange();
  }

  function handleClose(closeCode) {
    const wasReady = isReady;
    disconnect();
    failureCount += 1;
    setTimer(connect, getRetryDelayMs(failureCount, random));
    // A sync finds out whether access has ended or the server has become unreachable.
    if (wasReady || ACCESS_CLOSE_CODES.includes(closeCode)) onChange();
  }

  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    failureCount = 0;
    if (isEnabled) connect();
    else disconnect();
  }

  function skipBackoff() {
    if (isEnabled && !socket) connect();
  }

  return { setEnabled, skipBackoff };
}
