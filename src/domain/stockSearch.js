import { getItemName } from './itemName';
import { foldText, removeSeparators } from './searchText';

// Survives normalization, so that no term matches across two fields.
const FIELD_DELIMITER = '\u001f';
const SHORT_NUMBER = /^\d{1,2}$/;

// Items are immutable, so an entry is valid for the lifetime of its item.
const searchEntries = new WeakMap();

function getSearchEntry(item) {
  let entry = searchEntries.get(item);
  if (!entry) {
    const fields = [getItemName(item), ...item.materials, item.stockReference, item.notes];
    const text = foldText(fields.join(FIELD_DELIMITER));
    entry = { text, compactText: removeSeparators(text) };
    searchEntries.set(item, entry);
  }
  return entry;
}

function createTermPredicate(term) {
  if (SHORT_NUMBER.test(term)) {
    // Must start a number, or "mazda 3" would match every Mazda with a 3 in its stock reference.
    const pattern = new RegExp(`(?:^|\\D)0*${term}`);
    return (item) => pattern.test(getSearchEntry(item).text);
  }
  const compactTerm = removeSeparators(term);
  return (item) => getSearchEntry(item).compactText.includes(compactTerm);
}

/** Returns the items whose name, materials, stock reference and notes have every term of `query`. */
export function searchItems(items, query) {
  // "Van Cleef and Arpels" must find "Van Cleef & Arpels".
  const terms = foldText(query)
    .replace(/ and\b/g, ' ')
    .split(/\s+/)
    .filter(Boolean);
  return terms.reduce((matches, term) => matches.filter(createTermPredicate(term)), items);
}
