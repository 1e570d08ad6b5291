import { DAY_MS } from './calendar';
import { isHeld } from './itemStatus';

export const AGED_AFTER_DAYS = 60;

/** Whole days from `startTime` to `endTime` (epoch ms); 0 if the phone's clock is behind. */
export function countDaysBetween(startTime, endTime) {
  return Math.max(0, Math.floor((endTime - startTime) / DAY_MS));
}

export function getDaysInStock(item, now) {
  return countDaysBetween(Date.parse(item.createdAt), now);
}

export function isAged(item, now) {
  return isHeld(item) && getDaysInStock(item, now) > AGED_AFTER_DAYS;
}
