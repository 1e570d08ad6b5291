import { NetworkError } from '../api/errors';

const MAX_DISPLAYED_MINUTES = 90;

/** Words a failed request for the user, from its code and never from the server's `detail`. */
export function getErrorMessage(t, error) {
  if (error instanceof NetworkError) return t('auth:errors.network');
  if (error.status === 429) return getRateLimitMessage(t, error.retryAfterSeconds ?? 60);
  return t([`auth:errors.${error.code}`, 'auth:errors.unknown']);
}

function getRateLimitMessage(t, retryAfterSeconds) {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount > MAX_DISPLAYED_MINUTES
    ? t('auth:errors.rate_limited_hours', { count: Math.ceil(minuteCount / 60) })
    : t('auth:errors.rate_limited', { count: minuteCount });
}
