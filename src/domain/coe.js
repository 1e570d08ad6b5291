import { countMonthsBetween } from './calendar';

const COE_WARNING_MONTHS = 6;

/** True if `coeExpiry` has passed or is less than six months after `today` (both date strings). */
export function isCoeExpiring(coeExpiry, today) {
  return countMonthsBetween(today, coeExpiry) < COE_WARNING_MONTHS;
}

export function isCoeExpired(coeExpiry, today) {
  return coeExpiry < today;
}
