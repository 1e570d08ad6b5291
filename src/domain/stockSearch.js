import { getItemName } from './itemName';
import { foldText, removeSeparators } from './searchText';

// Survives normalization, so that no term matches across two fields.
const FIELD_DELIMITER = '\u001f';
const SHORT_NUMBER = /^\d{1,2}$/;

// Items are immutable, so an entry is valid until the language, and so `formatMaterial`, changes.
const searchEntries = new WeakMap();

function getSearchEntry(item, formatMaterial) {
  let entry = searchEntries.get(item);
  if (entry?.formatMaterial !== formatMaterial) {
    const materials = new Set([...item.materials, ...item.materials.map(formatMaterial)]);
    const fields = [getItemName(item), ...materials, item.stockReference, item.notes];
    const text = foldText(fields.join(FIELD_DELIMITER));
    entry = { text, compactText: removeSeparators(text), formatMaterial };
    searchEntries.set(item, entry);
  }
  return entry;
}

function createTermPredicate(term, formatMaterial) {
  if (SHORT_NUMBER.test(term)) {
    // Must start a number, or "mazda 3" would match every Mazda with a 3 in its stock reference.
    const pattern = new RegExp(`(?:^|\\D)0*${term}`);
    return (item) => pattern.test(getSearchEntry(item, formatMaterial).text);
  }
  const compactTerm = removeSeparators(term);
  return (item) => getSearchEntry(item, formatMaterial).compactText.includes(compactTerm);
}

/**
 * Returns the items whose name, materials, stock reference and notes have every term of `query`.
 * A material matches both as stored and as `formatMaterial` shows it.
 */
export function searchItems(items, query, formatMaterial = String) {
  // "Van Cleef and Arpels" must find "Van Cleef & Arpels".
  const terms = foldText(query)
    .replace(/ and\b/g, ' ')
    .split(/\s+/)
    .filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter(createTermPredicate(term, formatMaterial)),
    items,
  );
}
