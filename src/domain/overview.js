import { AGE_BANDS } from './ageing';
import { ALERTS, DEFAULT_FILTER, filterItems } from './stockFilter';
import { selectTopItems } from './stockSort';

const TOP_ITEM_COUNT = 3;
const ALERT_SORT_ORDERS = { agedWithoutViews: 'oldest', coeExpiring: 'earliestCoeExpiry' };

/**
 * The figures of the Overview screen; `context` is that of `filterItems`. Each figure is
 * `{ filter, items, value }` and is counted by its own filter, so Stock shows the same items.
 */
export function calculateOverview(items, context) {
  function calculateFigure(candidates, criteria) {
    const filter = { ...DEFAULT_FILTER, ...criteria };
    const matches = filterItems(candidates, filter, context);
    return { filter, items: matches, value: matches.reduce((sum, item) => sum + item.ownPrice, 0) };
  }

  const selectTop = (candidates, sortOrder) =>
    selectTopItems(candidates, sortOrder, context.weekViewCounts, TOP_ITEM_COUNT);

  const held = calculateFigure(items, { status: 'held' });
  const ageBands = AGE_BANDS.map((ageBand) => calculateFigure(held.items, { ageBand }));
  const alerts = ALERTS.map((alert) => {
    const figure = calculateFigure(held.items, { alert });
    return { ...figure, topItems: selectTop(figure.items, ALERT_SORT_ORDERS[alert]) };
  });

  return {
    held,
    offShelf: calculateFigure(held.items, { status: 'offShelf' }),
    recentlySold: calculateFigure(items, { status: 'recentlySold' }),
    returned: calculateFigure(items, { status: 'returned' }),
    aged: ageBands.at(-1),
    ageBands,
    mostViewedItems: selectTop(held.items, 'mostViewed').filter(
      (item) => context.weekViewCounts.get(item.id) > 0,
    ),
    alerts: alerts.filter((alert) => alert.items.length > 0),
  };
}
