import { createEmitter } from './emitter';
import { isAccessError } from './errors';

/** Broadcasts the errors that end a member's access, so that no caller has to handle them. */
export function createAccessErrorMonitor() {
  const emitter = createEmitter();
  let unauthorizedError = null;

  function reportError(error) {
    if (error.status === 401) unauthorizedError = error;
    if (isAccessError(error)) emitter.emit(error);
  }

  /** A revoked token stays revoked, so `listener` also gets a 401 from before it subscribed. */
  function subscribe(listener) {
    if (unauthorizedError) listener(unauthorizedError);
    return emitter.subscribe(listener);
  }

  return { reportError, subscribe };
}
