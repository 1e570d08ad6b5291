import { getFormatters } from './formatters';

const { formatMoney, formatRecentTime } = getFormatters('en');

describe('formatMoney', () => {
  it.each([
    [0, 'SGD', '$0'],
    [5, 'SGD', '$0.05'],
    [2290, 'SGD', '$22.90'],
    [11_500_000_000, 'SGD', '$115,000,000'],
    [1000, 'JPY', '¥1,000'],
  ])('formats %d minor units of %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', '1 Mar 2031'],
    ['zh', '2031年3月1日'],
  ])('formats a date in %s', (language, expected) => {
    expect(getFormatters(language).formatDate('2031-03-01')).toBe(expected);
  });
});

describe('formatRecentTime', () => {
  const now = Date.parse('2027-01-09T18:00:00+08:00');

  it('omits the date of a time today', () => {
    expect(formatRecentTime(Date.parse('2027-01-09T09:12:00+08:00'), now)).toMatch(/^9:12\sam$/);
  });

  it('includes the date of an earlier day', () => {
    expect(formatRecentTime(Date.parse('2027-01-08T09:12:00+08:00'), now)).toContain('8 Jan 2027');
  });
});
