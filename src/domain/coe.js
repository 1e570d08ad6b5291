import { getMonthStart } from './calendar';

const COE_WARNING_MONTHS = 6;

/**
 * A COE that expires before the result is running out. The result is only a bound for comparing
 * date strings, so it may be a day that its month lacks, such as 2027-02-31.
 */
export function getCoeWarningDate(today) {
  const warningMonth = getMonthStart(today, COE_WARNING_MONTHS).slice(0, 7);
  return `${warningMonth}-${today.slice(-2)}`;
}

/** True if `coeExpiry` has passed or is less than six months after `today` (both date strings). */
export function isCoeExpiring(coeExpiry, today) {
  return coeExpiry < getCoeWarningDate(today);
}

export function isCoeExpired(coeExpiry, today) {
  return coeExpiry < today;
}
