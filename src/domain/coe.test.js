import { isCoeExpired, isCoeExpiring } from './coe';

describe('isCoeExpiring', () => {
  it.each([
    ['2027-07-08', '2027-01-09', true],
    ['2027-07-09', '2027-01-09', false],
    ['2026-12-31', '2027-01-09', true],
    ['2028-02-29', '2027-08-31', true],
    ['2028-03-01', '2027-08-31', false],
  ])('for a coeExpiry of %s on %s is %s', (coeExpiry, today, expected) => {
    expect(isCoeExpiring(coeExpiry, today)).toBe(expected);
  });
});

describe('isCoeExpired', () => {
  it.each([
    ['2027-01-08', true],
    ['2027-01-09', false],
  ])('for a coeExpiry of %s on 2027-01-09 is %s', (coeExpiry, expected) => {
    expect(isCoeExpired(coeExpiry, '2027-01-09')).toBe(expected);
  });
});
