import { REQUEST_TIMEOUT_MS } from './httpClient';

const MIN_DRAIN_BYTES_PER_MS = 10;

/**
 * Calls `sendUpload` with axios options that abort it after REQUEST_TIMEOUT_MS without progress.
 * The axios `timeout` option limits the total time on Android, which would fail a slow upload.
 */
export async function sendWithStallTimeout(sendUpload, { byteLength, onProgress, signal }) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress({ loaded }) {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    // Progress counts bytes written to the socket buffer, which then drains without any event.
    const drainMs = loaded < byteLength ? 0 : byteLength / MIN_DRAIN_BYTES_PER_MS;
    clearTimeout(timer);
    timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS + drainMs);
    onProgress?.(loaded / byteLength);
  }

  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();
  try {
    return await sendUpload({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
