const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Whitespace, ASCII punctuation, middle dot, zero-width characters, typographic dashes and quotes,
// minus sign, and CJK punctuation.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00b7\u200b-\u2027\u2212\u3001\u3002\u3008-\u3011]+/g;

/** Folds case, accents and full-width forms: "Hermès ＫＥＬＬＹ" is "hermes kelly". */
export function foldText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Removes whitespace and punctuation from `foldedText`, a result of `foldText`. */
export function removeSeparators(foldedText) {
  return foldedText.replace(SEPARATORS, '');
}

/** Folds `text`, trims it, and reduces each run of whitespace to one space. */
export function normalizeSearchText(text) {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** Folds `text` and removes its separators: "SJK 1234 A" is "sjk1234a", "CR-V" is "crv". */
export function compactSearchText(text) {
  return removeSeparators(foldText(text));
}
