const BASIS_POINTS_PER_UNIT = 10_000;

const currencyFormats = new Map();

function getCurrencyFormat(currency) {
  if (!currencyFormats.has(currency)) {
    // An ISO 4217 code starts with its region, whose locale has the short symbol: "$", not "SGD".
    const locale = `en-${currency.slice(0, 2)}`;
    const zeroText = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(0);
    currencyFormats.set(currency, {
      symbol: zeroText.replace(/[\d\s.,]/g, ''),
      decimals: zeroText.replace(/\D/g, '').length - 1,
    });
  }
  return currencyFormats.get(currency);
}

export function getCurrencyDecimals(currency) {
  return getCurrencyFormat(currency).decimals;
}

export function getCurrencySymbol(currency) {
  return getCurrencyFormat(currency).symbol;
}

/** The number of minor units in one major unit: 100 for SGD, 1 for JPY. */
export function getMinorUnitCount(currency) {
  return 10 ** getCurrencyDecimals(currency);
}

/**
 * Adds `percent` (at most two decimals) to `amount` and rounds half up to a multiple of `step`.
 * Every intermediate value is an integer below 2^53, so the result is exact.
 */
function addPercentage(amount, percent, step) {
  const divisor = BASIS_POINTS_PER_UNIT * step;
  const dividend = amount * (BASIS_POINTS_PER_UNIT + Math.round(percent * 100)) + divisor / 2;
  return (dividend - (dividend % divisor)) / BASIS_POINTS_PER_UNIT;
}

export function calculateRetailPrice(ownPrice, marginPct) {
  return addPercentage(ownPrice, marginPct, 1);
}

/** Changes `ownPrice` by `percent` (negative for a reduction), rounded to whole major units. */
export function adjustPrice(ownPrice, percent, currency) {
  return addPercentage(ownPrice, percent, getMinorUnitCount(currency));
}
