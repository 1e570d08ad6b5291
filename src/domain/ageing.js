import { DAY_MS } from './calendar';
import { isHeld } from './itemStatus';

const FIRST_BAND_MAX_DAYS = 30;
const AGED_AFTER_DAYS = 60;

export const AGE_BANDS = ['upTo30', 'from31To60', 'over60'];

/** Whole days from `createdAt` to `now`; 0 if the phone's clock is behind. */
export function getDaysInStock(item, now) {
  return Math.max(0, Math.floor((now - Date.parse(item.createdAt)) / DAY_MS));
}

export function getDaysUntilSale(item) {
  return getDaysInStock(item, Date.parse(item.soldAt));
}

export function isAged(item, now) {
  return isHeld(item) && getDaysInStock(item, now) > AGED_AFTER_DAYS;
}

/**
 * A UTC timestamp is at least `dayCount` days old if it is <= the result. Comparing strings avoids
 * a Date.parse for each item. "Z" sorts after ".", so the result covers its whole second.
 */
export function getCutoffTimestamp(now, dayCount) {
  return new Date(now - dayCount * DAY_MS).toISOString().replace(/\.\d+/, '');
}

/** Returns a function from an item to the member of AGE_BANDS that it is in at `now`. */
export function createAgeClassifier(now) {
  const firstBandCutoff = getCutoffTimestamp(now, FIRST_BAND_MAX_DAYS + 1);
  const agedCutoff = getCutoffTimestamp(now, AGED_AFTER_DAYS + 1);
  return (item) => {
    if (item.createdAt > firstBandCutoff) return 'upTo30';
    return item.createdAt > agedCutoff ? 'from31To60' : 'over60';
  };
}
