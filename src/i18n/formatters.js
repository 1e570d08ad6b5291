import { translateMaterial } from './materials';
import { splitDateString, toDateString } from '../domain/calendar';
import { getCurrencyDecimals, getCurrencySymbol, getMinorUnitCount } from '../domain/money';

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };
const MONTH_OPTIONS = { month: 'short', year: 'numeric' };
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };

function toUtcTime(dateString) {
  const { year, month, day } = splitDateString(dateString);
  return Date.UTC(year, month - 1, day);
}

function createFormatters(language) {
  const locale = `${language}-SG`;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const monthFormat = new Intl.DateTimeFormat(locale, { ...MONTH_OPTIONS, timeZone: 'UTC' });
  const monthNameFormat = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  const timeFormat = new Intl.DateTimeFormat(locale, TIME_OPTIONS);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, ...TIME_OPTIONS });

  /** Formats a non-negative `amount` of minor units. Whole amounts have no decimals. */
  function formatMoney(amount, currency) {
    const minorUnitCount = getMinorUnitCount(currency);
    const fraction = amount % minorUnitCount;
    const wholeText = numberFormat.format((amount - fraction) / minorUnitCount);
    const fractionText = String(fraction).padStart(getCurrencyDecimals(currency), '0');
    return getCurrencySymbol(currency) + (fraction ? `${wholeText}.${fractionText}` : wholeText);
  }

  /** The time alone if `instant` is on the same day as `now`, otherwise the date too. */
  function formatRecentTime(instant, now) {
    const isSameDay = toDateString(instant) === toDateString(now);
    return (isSameDay ? timeFormat : dateTimeFormat).format(new Date(instant));
  }

  return {
    formatMoney,
    formatRecentTime,
    formatNumber: (number) => numberFormat.format(number),
    formatDate: (dateString) => dateFormat.format(toUtcTime(dateString)),
    formatMonth: (monthString) => monthFormat.format(toUtcTime(monthString)),
    formatMonthName: (month) => monthNameFormat.format(Date.UTC(2000, month - 1)),
    formatDateTime: (instant) => dateTimeFormat.format(new Date(instant)),
    formatMaterial: (material) => translateMaterial(material, language),
  };
}

// Constructing an Intl formatter is slow on Hermes, so each language's set is built once.
const formattersByLanguage = new Map();

export function getFormatters(language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(language, createFormatters(language));
  }
  return formattersByLanguage.get(language);
}
