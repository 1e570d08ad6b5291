import { createAgeClassifier, getCutoffTimestamp } from './ageing';
import { toDateString } from './calendar';
import { getCoeWarningDate } from './coe';
import { isHeld } from './itemStatus';
import { toggleValue } from './toggleValue';

const RECENT_SALE_DAYS = 30;
const NEVER_HELD_STATUSES = ['returned', 'recentlySold', 'sold'];

export const STATUS_FILTERS = [
  'inStock',
  'held',
  'listed',
  'offShelf',
  'returned',
  'recentlySold',
  'sold',
  'all',
];

/** The groups of "Worth a look". */
export const ALERTS = ['agedWithoutViews', 'coeExpiring'];

/** The criteria combine with AND. `ageBand` and `alert` match held items only. */
export const DEFAULT_FILTER = { status: 'inStock', categories: [], ageBand: null, alert: null };

function createStatusPredicate(status, now) {
  switch (status) {
    case 'inStock':
      return (item) => item.status !== 'sold';
    case 'held':
      return isHeld;
    case 'recentlySold': {
      const cutoff = getCutoffTimestamp(now, RECENT_SALE_DAYS);
      return (item) => item.status === 'sold' && item.soldAt > cutoff;
    }
    default:
      return (item) => item.status === status;
  }
}

function createAgeBandPredicate(ageBand, now) {
  const getAgeBand = createAgeClassifier(now);
  return (item) => getAgeBand(item) === ageBand && isHeld(item);
}

function createAlertPredicate(alert, { now, weekViewCounts }) {
  if (alert === 'agedWithoutViews') {
    const isOver60Days = createAgeBandPredicate('over60', now);
    return (item) => isOver60Days(item) && !weekViewCounts.get(item.id);
  }
  const warningDate = getCoeWarningDate(toDateString(now));
  return (item) =>
    item.category === 'car' && item.carDetails.coeExpiry < warningDate && isHeld(item);
}

/** `context` is `{ now, weekViewCounts }`; the latter maps an item id to this week's views. */
export function filterItems(items, { status, categories, ageBand, alert }, context) {
  // The most selective criterion comes first, which shortens the later passes.
  const predicates = [
    alert && createAlertPredicate(alert, context),
    ageBand && createAgeBandPredicate(ageBand, context.now),
    categories.length > 0 && ((item) => categories.includes(item.category)),
    status !== 'all' && createStatusPredicate(status, context.now),
  ];
  return predicates.filter(Boolean).reduce((matches, isMatch) => matches.filter(isMatch), items);
}

/** Applies `changes` to `filter`, and resets any criterion that no item could then satisfy. */
function updateFilter(filter, changes) {
  const updatedFilter = { ...filter, ...changes };
  const { status, ageBand, alert } = updatedFilter;
  const isContradictory = NEVER_HELD_STATUSES.includes(status) && Boolean(ageBand ?? alert);
  if (!isContradictory) return updatedFilter;
  return changes.status
    ? { ...updatedFilter, ageBand: null, alert: null }
    : { ...updatedFilter, status: DEFAULT_FILTER.status };
}

/** An option is `{ criterion, value }`, where `criterion` is a key of DEFAULT_FILTER. */
export function isOptionSelected(filter, { criterion, value }) {
  return criterion === 'categories'
    ? filter.categories.includes(value)
    : filter[criterion] === value;
}

/** Selects `option`, or removes it if it is selected. */
export function toggleOption(filter, option) {
  const { criterion, value } = option;
  if (criterion === 'categories') {
    return { ...filter, categories: toggleValue(filter.categories, value) };
  }
  const isSelected = isOptionSelected(filter, option);
  return updateFilter(filter, { [criterion]: isSelected ? DEFAULT_FILTER[criterion] : value });
}

/** The options in which `filter` differs from DEFAULT_FILTER. */
export function listAppliedOptions(filter) {
  return Object.entries(filter)
    .flatMap(([criterion, values]) => [values].flat().map((value) => ({ criterion, value })))
    .filter((option) => !isOptionSelected(DEFAULT_FILTER, option));
}
