import { countMonthsBetween, getWeekStart, toDateString, toLocalDate } from './calendar';

describe('toDateString', () => {
  it('uses the local date where it differs from the UTC date', () => {
    expect(toDateString(Date.parse('2031-02-28T16:30:00Z'))).toBe('2031-03-01');
  });

  it.each(['2031-03-01', '1935-01-01', '2028-02-29'])(
    'inverts toLocalDate for %s',
    (dateString) => {
      expect(toDateString(toLocalDate(dateString))).toBe(dateString);
    },
  );
});

describe('getWeekStart', () => {
  it.each([
    ['2027-01-10T23:59:59+08:00', '2027-01-04'],
    ['2027-01-11T00:00:00+08:00', '2027-01-11'],
    ['2027-01-01T12:00:00+08:00', '2026-12-28'],
  ])('puts %s in the week of %s', (time, expected) => {
    expect(getWeekStart(Date.parse(time))).toBe(expected);
  });

  it('returns the previous Monday for a weekOffset of -1', () => {
    expect(getWeekStart(Date.parse('2027-01-09T10:00:00+08:00'), -1)).toBe('2026-12-28');
  });
});

describe('countMonthsBetween', () => {
  it.each([
    ['2027-01-09', '2027-07-08', 5],
    ['2027-01-09', '2027-07-09', 6],
    ['2027-01-09', '2031-08-14', 55],
    ['2027-01-09', '2027-01-08', -1],
  ])('counts from %s to %s as %d', (startDate, endDate, expected) => {
    expect(countMonthsBetween(startDate, endDate)).toBe(expected);
  });
});
