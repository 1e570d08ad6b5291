import { groupDigits } from './digitGrouping';
import { getCurrencyDecimals, getCurrencySymbol } from './money';
import { MAX_MILEAGE_KM, MAX_OWN_PRICE } from '../constants/item';

const MILEAGE_UNITS = ['km', '公里'];
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3})*$/;

/** The errors that unfinished input has too, which therefore show only after Next or Save. */
export const INCOMPLETE_INPUT_ERRORS = ['required', 'invalid_separator'];

/**
 * Parses a price typed in major units.
 * Returns `{ value }` in minor units, or `{ error }` with one of `required`, `invalid_character`,
 * `invalid_separator`, `max_decimal_places`, `min_value` and `max_value`.
 */
export function parsePrice(text, { currency, decimalSeparator }) {
  return parseNumber(text, {
    units: listCurrencyMarkers(currency),
    decimalSeparator,
    decimalCount: getCurrencyDecimals(currency),
    minimum: 1,
    maximum: MAX_OWN_PRICE,
  });
}

/** Parses a typed mileage. Returns `{ value }` in kilometres, or `{ error }` as `parsePrice` does. */
export function parseMileage(text, { decimalSeparator }) {
  return parseNumber(text, {
    units: MILEAGE_UNITS,
    decimalSeparator,
    decimalCount: 0,
    minimum: 0,
    maximum: MAX_MILEAGE_KM,
  });
}

/** The inverse of `parsePrice`. */
export function formatPriceInput(minorUnits, { currency, decimalSeparator }) {
  const decimalCount = getCurrencyDecimals(currency);
  const scale = 10 ** decimalCount;
  const integerText = groupDigits(String(Math.floor(minorUnits / scale)), decimalSeparator);
  const fraction = minorUnits % scale;
  return fraction === 0
    ? integerText
    : integerText + decimalSeparator + String(fraction).padStart(decimalCount, '0');
}

/** The inverse of `parseMileage`. */
export function formatMileageInput(mileageKm, { decimalSeparator }) {
  return groupDigits(String(mileageKm), decimalSeparator);
}

function parseNumber(text, { units, decimalSeparator, decimalCount, minimum, maximum }) {
  const numberText = removeUnit(normalizeInput(text), units);
  if (numberText === '') return { error: 'required' };
  if (/^[-−–]/.test(numberText)) return { error: 'min_value' };
  if (!/^[\d ,.'’]+$/.test(numberText)) return { error: 'invalid_character' };

  const [integerText, fractionText = '', ...extraParts] = numberText.split(decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || /\D/.test(fractionText) || extraParts.length > 0) {
    return { error: 'invalid_separator' };
  }
  if (integerText === '' && fractionText === '') return { error: 'required' };
  if (fractionText.length > decimalCount) return { error: 'max_decimal_places' };

  const value = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(decimalCount, '0'));
  if (value < minimum) return { error: 'min_value' };
  if (value > maximum) return { error: 'max_value' };
  return { value };
}

/** Maps full-width forms and Unicode spaces to ASCII. NFKC on all text would read "10²" as 102. */
function normalizeInput(text) {
  return text
    .replace(/[\uff00-\uffef]/g, (character) => character.normalize('NFKC'))
    .replaceAll('。', '.')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .trim();
}

/** For SGD: "sgd", "sg$", "s$" and "$". Another currency's marker is an invalid character. */
function listCurrencyMarkers(currency) {
  const symbol = getCurrencySymbol(currency);
  return [currency, currency.slice(0, 2) + symbol, currency[0] + symbol, symbol].map(
    normalizeInput,
  );
}

function removeUnit(text, units) {
  const prefix = units.find((unit) => text.startsWith(unit));
  if (prefix) return text.slice(prefix.length).trim();
  const suffix = units.find((unit) => text.endsWith(unit));
  return suffix ? text.slice(0, -suffix.length).trim() : text;
}
