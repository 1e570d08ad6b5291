import { normalizeSearchText, removeSeparators } from './searchText';
import { cleanSingleLineText } from './textInput';

const MAX_RECENT_BRAND_COUNT = 5;
const NO_MATCH_RANK = Infinity;

/** The marketplace's values for `field`. `brand` selects the list when `field` is "model". */
export function getPickListValues(pickLists, { category, field, brand }) {
  const pickList = pickLists.find(
    (candidate) =>
      candidate.category === category &&
      candidate.field === field &&
      (field !== 'model' || normalizeSearchText(candidate.brand) === normalizeSearchText(brand)),
  );
  return pickList?.values ?? [];
}

/** The marketplace's values, then those that the dealer typed for earlier items. */
export function listOptions(pickLists, items, { category, field, brand }) {
  const usedValues = items
    .filter((item) => item.category === category && (field !== 'model' || item.brand === brand))
    .flatMap((item) => (field === 'material' ? item.materials : item[field]));
  return removeDuplicateOptions([
    ...getPickListValues(pickLists, { category, field, brand }),
    ...[...new Set(usedValues)].sort(),
  ]);
}

/** The brands of the latest items of `category`, latest first. */
export function listRecentBrands(items, category) {
  const latestTimesByBrand = new Map();
  for (const item of items) {
    if (item.category === category && item.createdAt > (latestTimesByBrand.get(item.brand) ?? '')) {
      latestTimesByBrand.set(item.brand, item.createdAt);
    }
  }
  return [...latestTimesByBrand]
    .sort(([, firstTime], [, secondTime]) => Date.parse(secondTime) - Date.parse(firstTime))
    .slice(0, MAX_RECENT_BRAND_COUNT)
    .map(([brand]) => brand);
}

/** Keeps the first of the options whose labels differ only in case, accents or spacing. */
export function removeDuplicateOptions(options, getLabel = String) {
  const optionsByKey = new Map();
  for (const option of options) {
    const key = normalizeSearchText(getLabel(option));
    if (!optionsByKey.has(key)) optionsByKey.set(key, option);
  }
  return [...optionsByKey.values()];
}

/**
 * The options whose value or label contains every word of `query`: exact, prefix and word-prefix
 * matches first.
 */
export function filterOptions(options, query, getLabel = String) {
  const normalizedQuery = normalizeSearchText(query);
  const rankText = (text) => rankMatch(normalizeSearchText(text), normalizedQuery);
  return options
    .map((option) => ({ option, rank: Math.min(rankText(option), rankText(getLabel(option))) }))
    .filter(({ rank }) => rank !== NO_MATCH_RANK)
    .sort((first, second) => first.rank - second.rank)
    .map(({ option }) => option);
}

/** The option whose value or label `text` names, otherwise the cleaned text. */
export function resolveTypedOption(options, text, getLabel = String) {
  // Other punctuation can be significant: "Prius+" is not "Prius".
  const getKey = (value) => normalizeSearchText(value).replace(/[ -]/g, '');
  const typedKey = getKey(text);
  const isMatch = (option) => [option, getLabel(option)].map(getKey).includes(typedKey);
  return options.find(isMatch) ?? cleanSingleLineText(text);
}

/** Lower is better. */
function rankMatch(normalizedOption, normalizedQuery) {
  const compactOption = removeSeparators(normalizedOption);
  const rank = [
    normalizedOption === normalizedQuery,
    compactOption.startsWith(removeSeparators(normalizedQuery)),
    normalizedOption.includes(` ${normalizedQuery}`),
    normalizedQuery.split(' ').every((word) => compactOption.includes(removeSeparators(word))),
  ].indexOf(true);
  return rank === -1 ? NO_MATCH_RANK : rank;
}
