import { DEFAULT_FILTER, filterItems, listAppliedOptions, toggleOption } from './stockFilter';
import { buildItem } from '../../dev/fakes/factories';
import { getPastTimestamp } from '../../dev/fakes/timestamps';

const NOW = Date.parse('2027-01-09T04:00:59.999Z');

const buildFilter = (criteria) => ({ ...DEFAULT_FILTER, ...criteria });
const buildAgedItem = (overrides) =>
  buildItem({ createdAt: getPastTimestamp(61, NOW), ...overrides });

function filterIds(items, criteria, weekViewCounts = new Map()) {
  const matches = filterItems(items, buildFilter(criteria), { now: NOW, weekViewCounts });
  return matches.map((item) => item.id);
}

describe('filterItems', () => {
  const itemOfEachStatus = ['listed', 'offShelf', 'returned', 'sold'].map((status) =>
    buildAgedItem({ id: status, status }),
  );

  it.each([
    ['inStock', ['listed', 'offShelf', 'returned']],
    ['held', ['listed', 'offShelf']],
    ['listed', ['listed']],
    ['offShelf', ['offShelf']],
    ['returned', ['returned']],
    ['sold', ['sold']],
    ['all', ['listed', 'offShelf', 'returned', 'sold']],
  ])('matches the statuses of %s', (status, expectedIds) => {
    expect(filterIds(itemOfEachStatus, { status })).toEqual(expectedIds);
  });

  it('matches as recentlySold only items that sold in the last 30 days and are still sold', () => {
    const items = [
      buildItem({ id: 'recent', status: 'sold', soldAt: getPastTimestamp(29.99, NOW) }),
      buildItem({ id: 'earlier', status: 'sold', soldAt: getPastTimestamp(30.01, NOW) }),
      buildItem({ id: 'returned', status: 'returned', soldAt: getPastTimestamp(1, NOW) }),
    ];

    expect(filterIds(items, { status: 'recentlySold' })).toEqual(['recent']);
  });

  it('limits an age band to held items', () => {
    const criteria = { status: 'all', ageBand: 'over60' };

    expect(filterIds(itemOfEachStatus, criteria)).toEqual(['listed', 'offShelf']);
  });

  it('matches any of the selected categories', () => {
    const items = ['car', 'bag', 'watch'].map((category) => buildItem({ id: category, category }));

    expect(filterIds(items, { categories: ['watch', 'bag'] })).toEqual(['bag', 'watch']);
  });

  it('requires every criterion', () => {
    const items = [
      buildAgedItem({ id: 'match', category: 'bag' }),
      buildAgedItem({ category: 'bag', status: 'offShelf' }),
      buildAgedItem({ category: 'car' }),
      buildItem({ category: 'bag', createdAt: getPastTimestamp(10, NOW) }),
    ];
    const criteria = { status: 'listed', categories: ['bag'], ageBand: 'over60' };

    expect(filterIds(items, criteria)).toEqual(['match']);
  });

  it('matches as agedWithoutViews aged items with a count of 0 or no record', () => {
    const items = [
      ...['viewed', 'zero', 'noRecord'].map((id) => buildAgedItem({ id })),
      buildItem({ createdAt: getPastTimestamp(60, NOW) }),
    ];
    const viewCounts = new Map(Object.entries({ viewed: 1, zero: 0 }));

    expect(filterIds(items, { alert: 'agedWithoutViews' }, viewCounts)).toEqual([
      'zero',
      'noRecord',
    ]);
  });

  it('matches as coeExpiring held cars with less than six months left', () => {
    const items = [
      buildItem({ id: 'expiring', carDetails: { coeExpiry: '2027-07-08' } }),
      buildItem({ carDetails: { coeExpiry: '2027-07-09' } }),
      buildItem({ status: 'sold', carDetails: { coeExpiry: '2027-07-08' } }),
      buildItem({ category: 'bag' }),
    ];

    expect(filterIds(items, { status: 'all', alert: 'coeExpiring' })).toEqual(['expiring']);
  });
});

describe('toggleOption', () => {
  it.each([
    ['replaces the status', { status: 'listed' }, 'status', 'sold', { status: 'sold' }],
    ['restores the default status', { status: 'sold' }, 'status', 'sold', {}],
    ['removes a selected age band', { ageBand: 'over60' }, 'ageBand', 'over60', {}],
    [
      'adds a category',
      { categories: ['car'] },
      'categories',
      'bag',
      { categories: ['car', 'bag'] },
    ],
    ['removes a selected category', { categories: ['car'] }, 'categories', 'car', {}],
    [
      'keeps a compatible status',
      { status: 'listed' },
      'ageBand',
      'over60',
      { status: 'listed', ageBand: 'over60' },
    ],
    ['resets a contradicted age band', { ageBand: 'over60' }, 'status', 'sold', { status: 'sold' }],
    [
      'resets a contradicted status',
      { status: 'sold' },
      'ageBand',
      'over60',
      { ageBand: 'over60' },
    ],
  ])('%s', (_, criteria, criterion, value, expectedCriteria) => {
    const filter = toggleOption(buildFilter(criteria), { criterion, value });

    expect(filter).toEqual(buildFilter(expectedCriteria));
  });
});

describe('listAppliedOptions', () => {
  it('returns no option for the default filter', () => {
    expect(listAppliedOptions(DEFAULT_FILTER)).toEqual([]);
  });

  it('returns one option for each value that differs from the default', () => {
    const filter = buildFilter({ status: 'all', categories: ['car', 'bag'] });

    expect(listAppliedOptions(filter)).toEqual([
      { criterion: 'status', value: 'all' },
      { criterion: 'categories', value: 'car' },
      { criterion: 'categories', value: 'bag' },
    ]);
  });
});
