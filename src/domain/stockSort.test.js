import { selectTopItems, SORT_ORDERS, sortItems } from './stockSort';
import { buildItem } from '../../dev/fakes/factories';

const ITEMS = Object.freeze([
  buildItem({ id: 'march', createdAt: '2026-03-01T00:00:00Z', ownPrice: 900 }),
  buildItem({ id: 'april', createdAt: '2026-04-01T00:00:00Z', ownPrice: 10_000 }),
  buildItem({ id: 'january', createdAt: '2026-01-01T00:00:00Z', ownPrice: 900 }),
  buildItem({ id: 'february', createdAt: '2026-02-01T00:00:00Z', ownPrice: 100 }),
]);
const WEEK_VIEW_COUNTS = new Map([
  ['march', 12],
  ['february', 3],
]);

const getIds = (items) => items.map((item) => item.id);

describe('sortItems', () => {
  it.each([
    ['oldest', ['january', 'february', 'march', 'april']],
    ['newest', ['april', 'march', 'february', 'january']],
    ['highestPrice', ['april', 'january', 'march', 'february']],
    ['lowestPrice', ['february', 'january', 'march', 'april']],
    ['mostViewed', ['march', 'february', 'january', 'april']],
  ])('sorts by %s, with the older item first in a tie', (sortOrder, expectedIds) => {
    expect(getIds(sortItems(ITEMS, sortOrder, WEEK_VIEW_COUNTS))).toEqual(expectedIds);
  });

  it('orders items with equal createdAt by id', () => {
    const items = ['b', 'c', 'a'].map((id) => buildItem({ id, createdAt: '2026-01-01T00:00:00Z' }));

    expect(getIds(sortItems(items, 'oldest', WEEK_VIEW_COUNTS))).toEqual(['a', 'b', 'c']);
  });
});

describe('selectTopItems', () => {
  it.each(SORT_ORDERS)('returns the first results of sortItems for %s', (sortOrder) => {
    const expectedItems = sortItems(ITEMS, sortOrder, WEEK_VIEW_COUNTS).slice(0, 2);

    expect(selectTopItems(ITEMS, sortOrder, WEEK_VIEW_COUNTS, 2)).toEqual(expectedItems);
  });
});
