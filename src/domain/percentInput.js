const LEADING_SIGN = /^\s*([-−–－+＋])\s*/;
// With at most two decimals, a comma cannot be a thousands separator.
const PERCENTAGE = /^(\d+[.,]?|\d*[.,]\d{1,2})\s*%?$/;
const MAX_PERCENT = 100;

export const PRICE_DIRECTIONS = ['decrease', 'increase'];

/** Returns `{ direction, text }` after `text` was typed. A leading sign becomes the direction. */
export function extractDirection(text, currentDirection) {
  const [prefix, sign] = LEADING_SIGN.exec(text) ?? [];
  if (!sign) return { direction: currentDirection, text };
  const direction = sign.normalize('NFKC') === '+' ? 'increase' : 'decrease';
  return { direction, text: text.slice(prefix.length) };
}

/** Returns `{ percent }`, which is negative for a decrease, or `{ error }`. */
export function parsePercentChange({ direction, text }) {
  const normalizedText = text.normalize('NFKC').replace('。', '.').trim();
  if (normalizedText === '') return { error: 'required' };
  const match = PERCENTAGE.exec(normalizedText);
  if (!match) return { error: 'invalid' };

  const magnitude = Number(match[1].replace(',', '.'));
  if (magnitude === 0) return { error: 'required' };
  if (direction === 'increase') {
    return magnitude > MAX_PERCENT ? { error: 'increaseTooLarge' } : { percent: magnitude };
  }
  return magnitude >= MAX_PERCENT ? { error: 'decreaseTooLarge' } : { percent: -magnitude };
}
