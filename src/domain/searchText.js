const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WHITESPACE = /\s+/g;
// Space, ASCII punctuation, middle dot, zero-width characters, typographic dashes and quotes,
// minus sign, and CJK punctuation.
const SEPARATORS = /[ -/:-@[-`{-~\u00b7\u200b-\u2027\u2212\u3001\u3002\u3008-\u3011]+/g;

/** Folds case, accents, full-width forms and whitespace runs: " Hermès  ＫＥＬＬＹ" is "hermes kelly". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(WHITESPACE, ' ')
    .trim()
    .toLowerCase();
}

/** Removes spaces and punctuation from `normalizedText`, a result of `normalizeSearchText`. */
export function removeSeparators(normalizedText) {
  return normalizedText.replace(SEPARATORS, '');
}

/** Normalizes `text` and removes its separators: "SJK 1234 A" is "sjk1234a", "CR-V" is "crv". */
export function compactSearchText(text) {
  return removeSeparators(normalizeSearchText(text));
}
