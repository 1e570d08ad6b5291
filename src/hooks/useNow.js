import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

// The last millisecond of the current minute: constant between renders, on the same calendar day
// as the present, and never earlier than something that has just happened.
function getEndOfMinute() {
  return (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS - 1;
}

function subscribeToMinutes(listener) {
  let timeoutId;

  function notifyAndReschedule() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(notifyAndReschedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  }

  notifyAndReschedule();
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** The current time in epoch ms, to the minute. Re-renders each minute, so ages roll over. */
export function useNow() {
  return useSyncExternalStore(subscribeToMinutes, getEndOfMinute);
}
