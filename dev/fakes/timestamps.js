import { DAY_MS } from '../../src/domain/calendar';

/** The UTC timestamp `dayCount` days before `now`. */
export function getPastTimestamp(dayCount, now = Date.now()) {
  return new Date(now - dayCount * DAY_MS).toISOString();
}
