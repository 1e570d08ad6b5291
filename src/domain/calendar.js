// Calendar dates are 'YYYY-MM-DD' strings and months are 'YYYY-MM' strings. They have no time
// zone and compare correctly with < and >. Instants are epoch milliseconds.

export const DAY_MS = 24 * 60 * 60 * 1000;

function padNumber(number, length) {
  return String(number).padStart(length, '0');
}

/** The calendar date of `instant` (epoch ms or a Date) in the phone's time zone. */
export function toDateString(instant) {
  const date = new Date(instant);
  return [
    padNumber(date.getFullYear(), 4),
    padNumber(date.getMonth() + 1, 2),
    padNumber(date.getDate(), 2),
  ].join('-');
}

export function toMonthString(instant) {
  return toDateString(instant).slice(0, 7);
}

/** Splits a date string or a month string into numbers; `month` starts at 1. */
export function splitDateString(dateString) {
  const [year, month, day = 1] = dateString.split('-').map(Number);
  return { year, month, day };
}

/** Local noon on `dateString`. Noon exists on every day; daylight saving can skip midnight. */
export function toLocalDate(dateString) {
  const { year, month, day } = splitDateString(dateString);
  return new Date(year, month - 1, day, 12);
}

/** The local Monday of the week that contains `now`, or of the week `weekOffset` weeks from it. */
export function getWeekStart(now, weekOffset = 0) {
  const date = new Date(now);
  const daysSinceMonday = (date.getDay() + 6) % 7;
  date.setDate(date.getDate() - daysSinceMonday + 7 * weekOffset);
  return toDateString(date);
}

/** The first day of the month that is `monthCount` months after a date string or month string. */
export function getMonthStart(dateString, monthCount) {
  const { year, month } = splitDateString(dateString);
  return toDateString(new Date(year, month - 1 + monthCount));
}

/** Whole calendar months from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countMonthsBetween(startDate, endDate) {
  const start = splitDateString(startDate);
  const end = splitDateString(endDate);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month;
  return end.day < start.day ? monthCount - 1 : monthCount;
}
