import { compactSearchText, normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case', 'BMW', 'bmw'],
    ['precomposed accents', 'Hermès Citroën Škoda', 'hermes citroen skoda'],
    ['combining accents', 'Herme\u0300s', 'hermes'],
    ['full-width forms', 'ＢＭＷ\u3000３２０ｉ', 'bmw 320i'],
    ['whitespace runs', '  Kelly \t\n 28 ', 'kelly 28'],
  ])('folds %s', (_, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('preserves Chinese characters', () => {
    expect(normalizeSearchText('爱马仕')).toBe('爱马仕');
  });
});

describe('compactSearchText', () => {
  it.each([
    ['SJK 1234 A', 'sjk1234a'],
    ['CR-V', 'crv'],
    ['CR–V', 'crv'],
    ['5711/1A-010', '57111a010'],
    ['Tod’s', 'tods'],
    ['＃Ｂ－１２', 'b12'],
    ['【寄卖】陈先生。', '寄卖陈先生'],
    ['SJK\u200b1234A', 'sjk1234a'],
  ])('removes the separators of %s', (text, expected) => {
    expect(compactSearchText(text)).toBe(expected);
  });
});
