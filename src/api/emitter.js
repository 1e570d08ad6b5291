export function createEmitter() {
  const listeners = new Set();

  /** Returns a function that unsubscribes `listener`. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  const emit = (payload) => [...listeners].forEach((listener) => listener(payload));

  return { subscribe, emit };
}
