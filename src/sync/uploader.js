import { getRetryDelayMs } from './backoff';
import { createPendingUploadsSelector } from './pendingUploads';
import { isRequestError } from '../api/errors';

const MAX_CONCURRENT_UPLOADS = 2;
const MAX_FAILURE_COUNT = 5;

// The state that screens show for each phase of a task. An uploaded photo stays pending until a
// pull brings its blobKey.
const STATE_BY_PHASE = {
  ready: 'waiting',
  sending: 'uploading',
  uploaded: 'uploading',
  backoff: 'waiting',
  failed: 'failed',
};

/**
 * Uploads pending photos while `canUpload()`, and publishes the `uploads` slice. Nothing here is
 * stored: after a restart the tasks are derived again.
 */
export function createUploader({
  apiClient,
  store,
  stockState,
  clock,
  random,
  logError,
  canUpload,
  requestSync,
}) {
  const selectPendingUploads = createPendingUploadsSelector(store.confirmed);
  let tasks = new Map();

  function publishUploads() {
    const previousUploads = stockState.getState().uploads;
    const uploads = new Map();
    let hasChanged = tasks.size !== previousUploads.size;
    tasks.forEach(({ itemId, phase, progress }, photoId) => {
      const state = STATE_BY_PHASE[phase];
      const previous = previousUploads.get(photoId);
      const isUnchanged = previous?.state === state && previous.progress === progress;
      uploads.set(photoId, isUnchanged ? previous : { itemId, state, progress });
      hasChanged ||= !isUnchanged;
    });
    if (hasChanged) stockState.setState({ uploads });
  }

  function startUploads() {
    const allTasks = [...tasks.values()];
    const sendingCount = allTasks.filter(({ phase }) => phase === 'sending').length;
    if (canUpload() && !stockState.getState().isOffline) {
      allTasks
        .filter(({ phase, isSendable }) => phase === 'ready' && isSendable)
        .slice(0, MAX_CONCURRENT_UPLOADS - sendingCount)
        .forEach(runTask);
    }
    publishUploads();
  }

  function setPhase(task, phase) {
    Object.assign(task, { phase, progress: phase === 'uploaded' ? 1 : 0 });
    startUploads();
  }

  async function sendPhoto(task, signal) {
    const bytes = await store.photos.read(task.photoId);
    if (bytes === null) {
      // Without the id in localPhotoIds, screens ask for a new photo.
      await store.runExclusive(() => store.photos.remove(task.photoId));
      return;
    }
    function onProgress(progress) {
      task.progress = progress;
      publishUploads();
    }
    await apiClient.uploadPhoto(task.photoId, bytes, { onProgress, signal });
  }

  async function handleFailure(task, signal) {
    setPhase(task, 'backoff');
    // A sync shows whether the phone is offline, which is no failure. It also handles a 401 or 403,
    // and learns of a photo that a colleague has removed.
    await requestSync();
    if (signal.aborted) return;
    if (stockState.getState().isOffline) {
      setPhase(task, 'ready');
      return;
    }
    task.failureCount += 1;
    if (task.failureCount >= MAX_FAILURE_COUNT) {
      setPhase(task, 'failed');
      return;
    }
    const delayMs = getRetryDelayMs(task.failureCount, random);
    task.timer = clock.setTimeout(() => setPhase(task, 'ready'), delayMs);
  }

  async function runTask(task) {
    Object.assign(task, { phase: 'sending', controller: new AbortController() });
    const { signal } = task.controller;
    try {
      await sendPhoto(task, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (!isRequestError(error)) logError(`Upload of photo ${task.photoId} failed`, error);
      await handleFailure(task, signal);
      return;
    }
    if (signal.aborted) return;
    setPhase(task, 'uploaded');
    requestSync();
  }

  function cancelTask(task) {
    if (task.phase !== 'sending' && task.phase !== 'backoff') return;
    task.controller.abort();
    clock.clearTimeout(task.timer);
    Object.assign(task, { phase: 'ready', progress: 0 });
  }

  /** Derives the tasks from the current state, then cancels and starts uploads to match. */
  function refresh() {
    const previousTasks = tasks;
    tasks = new Map();
    for (const upload of selectPendingUploads(stockState.getState())) {
      const newTask = { phase: 'ready', progress: 0, failureCount: 0 };
      tasks.set(
        upload.photoId,
        Object.assign(previousTasks.get(upload.photoId) ?? newTask, upload),
      );
    }
    previousTasks.forEach((task, photoId) => {
      if (!canUpload() || !tasks.get(photoId)?.isSendable) cancelTask(task);
    });
    startUploads();
  }

  async function retryUpload(photoId) {
    const task = tasks.get(photoId);
    if (task?.phase !== 'failed') return;
    task.failureCount = 0;
    setPhase(task, 'ready');
  }

  return { refresh, retryUpload };
}
