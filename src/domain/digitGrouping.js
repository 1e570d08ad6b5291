/**
 * Keeps thousands separators in position while digits are typed or deleted. A separator that the
 * user typed or pasted is never moved: "1234,56" must reach the parser, not become "123,456".
 */
export function regroupNumberInput(previousText, nextText, { decimalSeparator }) {
  const ungroupedText = removeGroupSeparators(nextText, decimalSeparator);
  const wasGrouped = previousText === regroupText(previousText, decimalSeparator);
  const isSeparatorDeletion =
    nextText.length < previousText.length &&
    ungroupedText === removeGroupSeparators(previousText, decimalSeparator);
  // Restoring a deleted separator at once would stop backspace at it.
  if (wasGrouped && isSeparatorDeletion) return ungroupedText;

  const canRegroup =
    nextText === ungroupedText ||
    (wasGrouped && isDigitEdit(previousText, nextText, decimalSeparator));
  return canRegroup ? (regroupText(nextText, decimalSeparator) ?? nextText) : nextText;
}

/** The index in `regroupedText` that follows the same digits as `textBeforeCaret` holds. */
export function mapCaretIndex(textBeforeCaret, regroupedText, { decimalSeparator }) {
  const groupSeparator = getGroupSeparator(decimalSeparator);
  let remainingCount = textBeforeCaret.replaceAll(groupSeparator, '').length;
  let index = 0;
  while (remainingCount > 0) {
    if (regroupedText[index] !== groupSeparator) remainingCount -= 1;
    index += 1;
  }
  return index;
}

function getGroupSeparator(decimalSeparator) {
  return decimalSeparator === ',' ? '.' : ',';
}

function removeGroupSeparators(text, decimalSeparator) {
  return text.replaceAll(getGroupSeparator(decimalSeparator), '');
}

export function groupDigits(digits, decimalSeparator) {
  return digits.replace(/\B(?=(\d{3})+$)/g, getGroupSeparator(decimalSeparator));
}

/** Returns null unless the integer part of `text` is digits and group separators. */
function regroupText(text, decimalSeparator) {
  const [integerText, ...fractionParts] = text.split(decimalSeparator);
  const digits = removeGroupSeparators(integerText, decimalSeparator);
  if (!/^\d*$/.test(digits)) return null;
  // Leading zeros remain after deleting the first digit, and "00,000" would not parse.
  const groupedDigits = digits.startsWith('0') ? digits : groupDigits(digits, decimalSeparator);
  return [groupedDigits, ...fractionParts].join(decimalSeparator);
}

/** Whether the texts differ by exactly one inserted or deleted digit or decimal separator. */
function isDigitEdit(previousText, nextText, decimalSeparator) {
  const [shorterText, longerText] =
    previousText.length < nextText.length ? [previousText, nextText] : [nextText, previousText];
  return [...longerText].some(
    (character, index) =>
      (/\d/.test(character) || character === decimalSeparator) &&
      longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}
