import { cleanMultilineText, cleanSingleLineText } from './textInput';

describe('cleanSingleLineText', () => {
  it.each([
    ['  Kelly   28 ', 'Kelly 28'],
    ['Kelly\r\n28', 'Kelly 28'],
    ['\u3000爱马仕\u3000', '爱马仕'],
    ['Kelly\u0000\u0085', 'Kelly'],
    ['Kelly 👜', 'Kelly 👜'],
    ['Kelly \ud83d', 'Kelly'],
  ])('cleans %j to %j', (text, expected) => {
    expect(cleanSingleLineText(text)).toBe(expected);
  });
});

describe('cleanMultilineText', () => {
  it('keeps inner line breaks', () => {
    expect(cleanMultilineText(' One owner\r\nNew tyres\n')).toBe('One owner\nNew tyres');
  });
});
