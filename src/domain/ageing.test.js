import * as fc from 'fast-check';

import { createAgeClassifier, getDaysInStock, isAged } from './ageing';
import { DAY_MS } from './calendar';
import { buildItem } from '../../dev/fakes/factories';

const NOW = Date.parse('2027-01-09T04:00:59.999Z');
const HOUR_MS = 60 * 60 * 1000;

const buildItemOfAge = (ageMs, overrides) =>
  buildItem({ createdAt: new Date(NOW - ageMs).toISOString(), ...overrides });

describe('getDaysInStock', () => {
  it.each([
    ['just under a day', DAY_MS - 1, 0],
    ['exactly a day', DAY_MS, 1],
    ['negative, on a slow clock', -HOUR_MS, 0],
  ])('counts whole days when the age is %s', (_, ageMs, expected) => {
    expect(getDaysInStock(buildItemOfAge(ageMs), NOW)).toBe(expected);
  });
});

describe('isAged', () => {
  it.each([
    ['60 days 23 hours', 60 * DAY_MS + 23 * HOUR_MS, false],
    ['61 days', 61 * DAY_MS, true],
  ])('applies the 60-day threshold at %s', (_, ageMs, expected) => {
    expect(isAged(buildItemOfAge(ageMs), NOW)).toBe(expected);
  });

  it.each([
    ['offShelf', true],
    ['sold', false],
    ['returned', false],
  ])('for an old %s item is %s', (status, expected) => {
    expect(isAged(buildItemOfAge(90 * DAY_MS, { status }), NOW)).toBe(expected);
  });
});

describe('createAgeClassifier', () => {
  const getAgeBand = createAgeClassifier(NOW);

  it.each([
    [-HOUR_MS, 'upTo30'],
    [31 * DAY_MS - 1, 'upTo30'],
    [31 * DAY_MS, 'from31To60'],
    [61 * DAY_MS - 1, 'from31To60'],
    [61 * DAY_MS, 'over60'],
  ])('classifies an age of %d ms as %s', (ageMs, expected) => {
    expect(getAgeBand(buildItemOfAge(ageMs))).toBe(expected);
  });

  it.each(['2026-11-09T04:00:59Z', '2026-11-09T04:00:59.123456Z', '2026-11-09T04:00:59+00:00'])(
    'reads %s, which is in the last aged second',
    (createdAt) => {
      expect(getAgeBand(buildItem({ createdAt }))).toBe('over60');
    },
  );

  it('agrees with isAged around the threshold', () => {
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 5000 }), (offsetMs) => {
        const item = buildItemOfAge(61 * DAY_MS + offsetMs);
        expect(getAgeBand(item) === 'over60').toBe(isAged(item, NOW));
      }),
      { seed: 1 },
    );
  });
});
