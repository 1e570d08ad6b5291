import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';

/**
 * Tracks one request at a time. `sendRequest(request)` runs the async function `request`, unless
 * one is pending, and never rejects: a failure becomes `error` and its translation `errorMessage`.
 */
export function useApiRequest() {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  const sendRequest = useCallback(async (request) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await request().catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  }, []);

  return {
    sendRequest,
    isPending,
    error,
    errorMessage: error && getErrorMessage(t, error),
    clearError: () => setError(null),
  };
}
