import { calculateOverview } from './overview';
import { filterItems } from './stockFilter';
import { buildItem } from '../../dev/fakes/factories';
import { getPastTimestamp } from '../../dev/fakes/timestamps';

const NOW = Date.parse('2027-01-09T04:00:59.999Z');
const CONTEXT = { now: NOW, weekViewCounts: new Map() };

// Each status at 10, 45 and 90 days, with an ownPrice equal to that age.
const MIXED_ITEMS = ['listed', 'offShelf', 'sold', 'returned'].flatMap((status) =>
  [10, 45, 90].map((dayCount) =>
    buildItem({ status, ownPrice: dayCount, createdAt: getPastTimestamp(dayCount, NOW) }),
  ),
);

const getIds = (items) => items.map((item) => item.id);
const getTotals = ({ items, value }) => ({ count: items.length, value });

function getMostViewedIds(items, viewCountsById) {
  const weekViewCounts = new Map(Object.entries(viewCountsById));
  return getIds(calculateOverview(items, { now: NOW, weekViewCounts }).mostViewedItems);
}

describe('calculateOverview', () => {
  it.each([
    ['held', { count: 6, value: 290 }],
    ['offShelf', { count: 3, value: 145 }],
    ['recentlySold', { count: 1, value: 10 }],
    ['returned', { count: 3, value: 145 }],
    ['aged', { count: 2, value: 180 }],
  ])('totals the %s figure', (figureName, expectedTotals) => {
    expect(getTotals(calculateOverview(MIXED_ITEMS, CONTEXT)[figureName])).toEqual(expectedTotals);
  });

  it('divides the held items among the age bands', () => {
    expect(calculateOverview(MIXED_ITEMS, CONTEXT).ageBands.map(getTotals)).toEqual([
      { count: 2, value: 20 },
      { count: 2, value: 90 },
      { count: 2, value: 180 },
    ]);
  });

  it('gives each figure a filter that selects its items from the whole stock', () => {
    const overview = calculateOverview(MIXED_ITEMS, CONTEXT);
    const { held, recentlySold, returned, ageBands, alerts } = overview;
    const figures = [held, recentlySold, returned, ...ageBands, ...alerts];

    expect(figures.map(({ filter }) => filterItems(MIXED_ITEMS, filter, CONTEXT))).toEqual(
      figures.map(({ items }) => items),
    );
  });

  it('lists the three most viewed items in order', () => {
    const items = ['a', 'b', 'c', 'd'].map((id) => buildItem({ id }));

    expect(getMostViewedIds(items, { a: 2, b: 31, c: 1, d: 12 })).toEqual(['b', 'd', 'a']);
  });

  it.each([
    ['without views', 'listed', 0],
    ['that has sold', 'sold', 50],
  ])('omits an item %s from the most viewed', (_, status, viewCount) => {
    expect(getMostViewedIds([buildItem({ id: 'a', status })], { a: viewCount })).toEqual([]);
  });

  it('omits an alert that matches no item', () => {
    const { alerts } = calculateOverview(MIXED_ITEMS, CONTEXT);

    expect(alerts.map(({ filter }) => filter.alert)).toEqual(['agedWithoutViews']);
  });

  it('leads the COE alert with the earliest expiry', () => {
    const items = ['2027-06-01', '2026-12-01', '2027-02-01'].map((coeExpiry) =>
      buildItem({ id: coeExpiry, createdAt: getPastTimestamp(1, NOW), carDetails: { coeExpiry } }),
    );

    const [coeAlert] = calculateOverview(items, CONTEXT).alerts;

    expect(getIds(coeAlert.topItems)).toEqual(['2026-12-01', '2027-02-01', '2027-06-01']);
  });
});
