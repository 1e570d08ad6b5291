import { mapCaretIndex, regroupNumberInput } from './digitGrouping';
import { parsePrice } from './numberInput';

const DECIMAL_POINT = { currency: 'SGD', decimalSeparator: '.' };
const DECIMAL_COMMA = { currency: 'SGD', decimalSeparator: ',' };

function typeCharacters(characters, inputFormat) {
  return [...characters].reduce(
    (text, character) => regroupNumberInput(text, text + character, inputFormat),
    '',
  );
}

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
