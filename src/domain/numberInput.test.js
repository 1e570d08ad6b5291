import { formatMileageInput, formatPriceInput, parseMileage, parsePrice } from './numberInput';

const DECIMAL_POINT = { currency: 'SGD', decimalSeparator: '.' };
const DECIMAL_COMMA = { currency: 'SGD', decimalSeparator: ',' };
const YEN = { currency: 'JPY', decimalSeparator: '.' };

describe('parsePrice', () => {
  it.each([
    ['19.99', 1999],
    ['19.9', 1990],
    ['19.', 1900],
    ['.5', 50],
    ['0.01', 1],
    ['100,000', 10000000],
    ['100 000', 10000000],
    ['100\u202f000', 10000000],
    ["100'000", 10000000],
    ['$100,000', 10000000],
    ['S$100000', 10000000],
    ['sgd 100,000', 10000000],
    [' 100,000 SGD ', 10000000],
    ['１０００００', 10000000],
    ['＄１００，０００', 10000000],
    ['19。99', 1999],
    ['8,975.00', 897500],
    ['100,000,000', 10000000000],
  ])('parses %j as %d minor units', (text, value) => {
    expect(parsePrice(text, DECIMAL_POINT)).toEqual({ value });
  });

  it.each([
    ['', 'required'],
    ['$', 'required'],
    ['.', 'required'],
    ['1234,56', 'invalid_separator'],
    ['1,00', 'invalid_separator'],
    ['0,500', 'invalid_separator'],
    ['1.2.3', 'invalid_separator'],
    ['1.234,56', 'invalid_separator'],
    ['12 34', 'invalid_separator'],
    ['1.234', 'max_decimal_places'],
    ['1e5', 'invalid_character'],
    ['100k', 'invalid_character'],
    ['US$100', 'invalid_character'],
    ['€100', 'invalid_character'],
    ['10²', 'invalid_character'],
    ['-5', 'min_value'],
    ['−5', 'min_value'],
    ['0', 'min_value'],
    ['100,000,000.01', 'max_value'],
    ['9'.repeat(30), 'max_value'],
  ])('rejects %j with %s', (text, error) => {
    expect(parsePrice(text, DECIMAL_POINT)).toEqual({ error });
  });

  it.each([
    ['1234,56', { value: 123456 }],
    ['1.234,56', { value: 123456 }],
    ['1.234', { value: 123400 }],
    ['19.99', { error: 'invalid_separator' }],
  ])('parses %j with a decimal comma as %j', (text, expected) => {
    expect(parsePrice(text, DECIMAL_COMMA)).toEqual(expected);
  });

  it.each([
    ['¥1,000', { value: 1000 }],
    ['10.5', { error: 'max_decimal_places' }],
  ])('parses %j in a currency without decimals as %j', (text, expected) => {
    expect(parsePrice(text, YEN)).toEqual(expected);
  });
});

describe('parseMileage', () => {
  it.each([
    ['0', 0],
    ['41000', 41000],
    ['41,000', 41000],
    ['41 000 km', 41000],
    ['41000KM', 41000],
    ['４１０００公里', 41000],
    ['2,000,000', 2000000],
  ])('parses %j as %d km', (text, value) => {
    expect(parseMileage(text, DECIMAL_POINT)).toEqual({ value });
  });

  it.each([
    [' ', 'required'],
    ['-5', 'min_value'],
    ['2,000,001', 'max_value'],
    ['41.000', 'max_decimal_places'],
    ['41,00', 'invalid_separator'],
    ['41000 miles', 'invalid_character'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseMileage(text, DECIMAL_POINT)).toEqual({ error });
  });
});

describe('formatPriceInput', () => {
  it.each([
    [10000000, DECIMAL_POINT, '100,000'],
    [123405, DECIMAL_POINT, '1,234.05'],
    [5, DECIMAL_POINT, '0.05'],
    [123456, DECIMAL_COMMA, '1.234,56'],
    [1000, YEN, '1,000'],
  ])('formats %d with %j as %j', (minorUnits, inputFormat, expected) => {
    expect(formatPriceInput(minorUnits, inputFormat)).toBe(expected);
  });
});

describe('formatMileageInput', () => {
  it('groups thousands', () => {
    expect(formatMileageInput(1241000, DECIMAL_POINT)).toBe('1,241,000');
  });
});
