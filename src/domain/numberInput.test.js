import {
  formatMileageInput,
  formatPriceInput,
  mapCaretIndex,
  parseMileage,
  parsePrice,
  regroupNumberInput,
} from './numberInput';

const DECIMAL_POINT = { currency: 'SGD', decimalSeparator: '.' };
const DECIMAL_COMMA = { currency: 'SGD', decimalSeparator: ',' };
const YEN = { currency: 'JPY', decimalSeparator: '.' };

function typeCharacters(characters, inputFormat) {
  return [...characters].reduce(
    (text, character) => regroupNumberInput(text, text + character, inputFormat),
    '',
  );
}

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

describe('regroupNumberInput', () => {
  it.each([
    ['100000', '100,000'],
    ['1234.56', '1,234.56'],
    ['100,000', '100,000'],
    ['1,000,000', '1,000,000'],
    ['100 000', '100 000'],
    ['S$100000', 'S$100000'],
    ['-5000', '-5000'],
  ])('shows the keystrokes %j as %j', (characters, expected) => {
    expect(typeCharacters(characters, DECIMAL_POINT)).toBe(expected);
  });

  it('groups with points when the decimal separator is a comma', () => {
    expect(typeCharacters('1234,56', DECIMAL_COMMA)).toBe('1.234,56');
  });

  it('leaves a typed decimal comma invalid when the decimal separator is a point', () => {
    const text = typeCharacters('1234,56', DECIMAL_POINT);

    expect(parsePrice(text, DECIMAL_POINT)).toEqual({ error: 'invalid_separator' });
  });

  it.each([
    ['24,500', '24,50', '2,450'],
    ['1,500', ',500', '500'],
    ['24,500', '24500', '24500'],
    ['1,234,567', '1234,567', '1234567'],
    ['1234567', '234567', '234,567'],
    ['100,000', '00,000', '00000'],
    ['12,345', '1234,56', '1234,56'],
  ])('shows an edit from %j to %j as %j', (previousText, nextText, expected) => {
    expect(regroupNumberInput(previousText, nextText, DECIMAL_POINT)).toBe(expected);
  });
});

describe('mapCaretIndex', () => {
  it.each([
    ['12,', '1,200', 3],
    ['1234', '1,234', 5],
    ['12', '12,500', 2],
    ['', '500', 0],
    ['1234.5', '1,234.50', 7],
  ])('maps a caret after "%s" in "%s" to %d', (textBeforeCaret, regroupedText, expectedIndex) => {
    expect(mapCaretIndex(textBeforeCaret, regroupedText, DECIMAL_POINT)).toBe(expectedIndex);
  });
});
