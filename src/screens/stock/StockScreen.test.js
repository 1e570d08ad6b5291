import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { createFakeApiClient } from '../../../dev/fakes/fakeApiClient';
import { getPastTimestamp } from '../../../dev/fakes/timestamps';
import { announceChange, flushPromises, pressButton } from '../../../dev/jest/renderApp';
import {
  getRowNames,
  pressFilterChip,
  renderStock,
  searchStock,
  suspendPulls,
} from '../../../dev/jest/stockScreen';

const NOW = Date.parse('2027-01-08T09:12:00+08:00');

const ITEMS = [
  { category: 'watch', dayCount: 10, ownPrice: 1_820_000, status: 'offShelf' },
  { category: 'car', dayCount: 94, ownPrice: 8_680_000, stockReference: 'SJK 1234 A' },
  { category: 'jewellery', dayCount: 120, ownPrice: 940_000, status: 'sold' },
  { category: 'bag', dayCount: 72, ownPrice: 1_000_000 },
].map(({ dayCount, ...fields }) =>
  buildItem({ ...fields, createdAt: getPastTimestamp(dayCount, NOW) }),
);
const IN_STOCK_NAMES = ['Mazda 3', 'Hermès Kelly 28', 'Rolex Submariner'];

const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

async function pullToRefresh() {
  fireEvent(getRefreshControl(), 'refresh');
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('initial state', () => {
  it('lists every unsold item, oldest first', async () => {
    await renderStock({ items: ITEMS });

    expect(getRowNames()).toEqual(IN_STOCK_NAMES);
    expect(screen.getByText('3 items')).toBeVisible();
  });

  it('says "No stock yet" without items', async () => {
    await renderStock();

    expect(screen.getByText('No stock yet')).toBeVisible();
  });

  it('offers the sold items when nothing else is left', async () => {
    await renderStock({ items: [buildItem({ status: 'sold' })] });

    await pressButton('Show sold items');

    expect(getRowNames()).toEqual(['Mazda 3']);
  });

  it('shows progress until the first page arrives', async () => {
    const apiClient = createFakeApiClient({ items: ITEMS });
    suspendPulls(apiClient);

    await renderStock({ apiClient });

    expect(screen.getByText('Downloading your stock…')).toBeVisible();
  });
});

describe('filters', () => {
  it.each([
    ['Over 60 days', ['Mazda 3', 'Hermès Kelly 28']],
    ['Off shelf', ['Rolex Submariner']],
    ['Sold', ['Cartier Love Bracelet']],
    ['All', ['Cartier Love Bracelet', ...IN_STOCK_NAMES]],
  ])('applies "%s" in one tap', async (chipName, expectedNames) => {
    await renderStock({ items: ITEMS });

    await pressFilterChip(chipName);

    expect(getRowNames()).toEqual(expectedNames);
  });

  it('combines the criteria of the filter sheet', async () => {
    await renderStock({ items: ITEMS });
    await pressButton('Filter');
    await pressFilterChip('Listed');
    await pressFilterChip('Bags');
    await pressFilterChip('Watches');

    await pressButton('Show 1 item');

    expect(getRowNames()).toEqual(['Hermès Kelly 28']);
    expect(screen.getByRole('button', { name: 'Filter, 3 applied' })).toBeVisible();
  });

  it('removes a criterion of the sheet through its chip', async () => {
    await renderStock({ items: ITEMS });
    await pressButton('Filter');
    await pressFilterChip('Bags');
    await pressButton('Show 1 item');

    await pressFilterChip('Bags');

    expect(getRowNames()).toEqual(IN_STOCK_NAMES);
  });

  it('clears the filter and the search from the no-match state', async () => {
    await renderStock({ items: ITEMS });
    await pressFilterChip('Returned');
    await searchStock('ferrari');

    await pressButton('Clear filters');

    expect(getRowNames()).toEqual(IN_STOCK_NAMES);
  });
});

describe('search', () => {
  it.each([
    ['kelly hermes', 'Hermès Kelly 28'],
    ['sjk1234a', 'Mazda 3'],
  ])('for "%s" finds %s', async (text, expectedName) => {
    await renderStock({ items: ITEMS });

    await searchStock(text);

    expect(getRowNames()).toEqual([expectedName]);
  });

  it('offers a match that the filter hides', async () => {
    await renderStock({ items: ITEMS });
    await searchStock('cartier');

    await pressButton('Show 1 match in all stock');

    expect(getRowNames()).toEqual(['Cartier Love Bracelet']);
  });
});

describe('sort sheet', () => {
  it.each([
    ['Highest price', ['Mazda 3', 'Rolex Submariner', 'Hermès Kelly 28']],
    ['Lowest price', ['Hermès Kelly 28', 'Rolex Submariner', 'Mazda 3']],
    ['Most viewed', ['Rolex Submariner', 'Mazda 3', 'Hermès Kelly 28']],
  ])('sorts by "%s"', async (name, expectedNames) => {
    const itemViews = [{ itemId: ITEMS[0].id, weekStart: '2027-01-04', count: 3 }];
    await renderStock({ items: ITEMS, itemViews });
    await pressButton('Sort by: Oldest first');

    fireEvent.press(screen.getByRole('radio', { name }));

    expect(getRowNames()).toEqual(expectedNames);
  });
});

describe('pull to refresh', () => {
  it('shows a new item from the server', async () => {
    const { apiClient } = await renderStock({ items: ITEMS });
    apiClient.server.putItem(buildItem({ category: 'other' }));

    await pullToRefresh();

    expect(getRowNames()).toEqual([...IN_STOCK_NAMES, 'DJI Mavic 3']);
  });

  it('spins while the sync is pending', async () => {
    const { apiClient } = await renderStock({ items: ITEMS });
    suspendPulls(apiClient);

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(true);
  });

  it('stops spinning when the sync fails', async () => {
    const { apiClient } = await renderStock({ items: ITEMS });
    apiClient.setOffline(true);

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('does not spin for a background sync', async () => {
    const { apiClient } = await renderStock({ items: ITEMS });
    suspendPulls(apiClient);

    await announceChange(apiClient);

    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});

describe('offline', () => {
  it('shows the banner and the time of the view counts', async () => {
    const { apiClient } = await renderStock({ items: ITEMS });
    apiClient.setOffline(true);

    await pullToRefresh();

    expect(screen.getByText('Offline – changes will sync')).toBeVisible();
    expect(screen.getByText('3 items · views as of 9:12 am')).toBeVisible();
  });
});
