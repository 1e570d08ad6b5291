import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSyncEngine } from '../../../context/StockContext';
import { encodeSquarePhoto, UnreadableImageError } from '../../../photos/squarePhoto';

const MIN_SHARP_SOURCE_SIZE_PX = 400;

/**
 * Turns images into stored photos, one task at a time: a decoded 12 MP image takes 48 MB.
 * `problem` is a key of "photos.problem" in the translations, or null.
 */
export function usePhotoImport() {
  const { photoFiles } = useServices();
  const syncEngine = useSyncEngine();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const isBusyRef = useRef(false);

  /** Runs `task` unless another is running, and reports `failureProblem` if it throws. */
  async function runExclusive(task, failureProblem) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setProblem(null);
    await task().catch(() => setProblem(failureProblem));
    isBusyRef.current = false;
    setIsBusy(false);
  }

  /** Resolves to the id of the new photo, or reports a problem and resolves to null. */
  async function importImage(uri, { rotationDegrees, unreadableProblem = 'unreadable' } = {}) {
    try {
      const { bytes, sourceSizePx } = await encodeSquarePhoto(uri, { photoFiles, rotationDegrees });
      const photoId = randomUUID();
      await syncEngine.savePhoto(photoId, bytes);
      if (sourceSizePx < MIN_SHARP_SOURCE_SIZE_PX)
        setProblem((current) => current ?? 'lowResolution');
      return photoId;
    } catch (error) {
      setProblem(error instanceof UnreadableImageError ? unreadableProblem : 'storage');
      return null;
    }
  }

  return { isBusy, problem, setProblem, runExclusive, importImage };
}
