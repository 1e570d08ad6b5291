import * as fc from 'fast-check';

import { adjustPrice, calculateRetailPrice, getCurrencyDecimals, getCurrencySymbol } from './money';
import itemRules from '../../dev/cases/itemRules.json';

describe('calculateRetailPrice', () => {
  it.each(itemRules.retailPriceCases)(
    'returns $expectedRetailPrice for $ownPrice at $marginPct%',
    ({ ownPrice, marginPct, expectedRetailPrice }) => {
      expect(calculateRetailPrice(ownPrice, marginPct)).toBe(expectedRetailPrice);
    },
  );

  it('equals arbitrary-precision arithmetic for every valid price and margin', () => {
    const ownPrices = fc.bigInt({ min: 1n, max: 10_000_000_000n });
    const margins = fc.bigInt({ min: 0n, max: 10_000n });
    const property = fc.property(ownPrices, margins, (ownPrice, basisPoints) => {
      const expected = (ownPrice * (10_000n + basisPoints) + 5000n) / 10_000n;

      expect(calculateRetailPrice(Number(ownPrice), Number(basisPoints) / 100)).toBe(
        Number(expected),
      );
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('adjustPrice', () => {
  it.each([
    [2_450_000, -3, 'SGD', 2_376_500],
    [1999, -10, 'SGD', 1800],
    [1000, -5, 'SGD', 1000],
    [1000, 2.5, 'JPY', 1025],
  ])('changes %d by %d percent to whole units of %s', (ownPrice, percent, currency, expected) => {
    expect(adjustPrice(ownPrice, percent, currency)).toBe(expected);
  });
});

describe('getCurrencyDecimals', () => {
  it.each([
    ['SGD', 2],
    ['EUR', 2],
    ['JPY', 0],
    ['KWD', 3],
  ])('gives %s %d decimals', (currency, expected) => {
    expect(getCurrencyDecimals(currency)).toBe(expected);
  });
});

describe('getCurrencySymbol', () => {
  it.each([
    ['SGD', '$'],
    ['MYR', 'RM'],
    ['EUR', '€'],
    ['JPY', '¥'],
  ])('writes %s as %s', (currency, expected) => {
    expect(getCurrencySymbol(currency)).toBe(expected);
  });
});
