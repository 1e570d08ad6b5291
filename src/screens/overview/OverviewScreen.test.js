import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { createFakeApiClient } from '../../../dev/fakes/fakeApiClient';
import { getPastTimestamp } from '../../../dev/fakes/timestamps';
import {
  flushPromises,
  getButton,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/jest/renderApp';
import {
  getRowNames,
  pressFilterChip,
  searchStock,
  suspendPulls,
} from '../../../dev/jest/stockScreen';

// The last minute of a Sunday.
const NOW = Date.parse('2027-01-10T23:59:00+08:00');
const WEEK_START = '2027-01-04';
const MINUTE_MS = 60_000;

const buildCar = (model, dayCount, overrides) =>
  buildItem({ model, createdAt: getPastTimestamp(dayCount, NOW), ...overrides });

const EXPIRING_DETAILS = { regMonth: '2017-03', coeExpiry: '2027-03-14', mileageKm: 120_000 };
const ITEMS = [
  buildCar('2', 90, { ownPrice: 4_000_000 }),
  buildCar('3', 45, { ownPrice: 8_000_000, status: 'offShelf' }),
  buildCar('6', 20, { status: 'sold' }),
  buildCar('CX-5', 15, { status: 'returned' }),
  buildCar('MX-5', 10, { ownPrice: 2_000_000, carDetails: EXPIRING_DETAILS }),
];
const ITEM_VIEWS = [{ itemId: ITEMS[1].id, weekStart: WEEK_START, count: 12 }];

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('without items', () => {
  it('says "No stock yet" and offers one Add Item button', async () => {
    await renderApp();

    expect(screen.getByText('No stock yet')).toBeVisible();
    expect(getButton('Add Item')).toBeVisible();
  });
});

describe('during the first download', () => {
  it('counts the items so far and shows no partial total', async () => {
    const apiClient = createFakeApiClient({ items: ITEMS });
    const firstPage = { ...(await apiClient.pullChanges(null)), hasMore: true };
    suspendPulls(apiClient);
    apiClient.pullChanges.mockResolvedValueOnce(firstPage);

    await renderApp({ apiClient });

    expect(screen.getByText('5 items so far')).toBeVisible();
    expect(screen.queryByText('Stock held, at your prices')).toBeNull();
  });

  it('reports a failure instead of an empty stock book', async () => {
    const apiClient = createFakeApiClient({ items: ITEMS });
    apiClient.setOffline(true);

    await renderApp({ apiClient });

    expect(screen.getByText('Couldn’t download your stock')).toBeVisible();
    expect(screen.queryByText('No stock yet')).toBeNull();
  });

  it('downloads the stock on Try Again', async () => {
    const apiClient = createFakeApiClient({ items: ITEMS });
    apiClient.setOffline(true);
    await renderApp({ apiClient });
    apiClient.setOffline(false);

    await pressButton('Try Again');

    expect(screen.getByText('$140,000')).toBeVisible();
  });
});

describe('figures', () => {
  it.each([
    [
      'Stock held, at your prices, $140,000, 3 items · 2 listed, 1 off shelf',
      'Listed or off shelf',
      ['Mazda 2', 'Mazda 3', 'Mazda MX-5'],
    ],
    ['Sold in 30 days, 1', 'Sold in 30 days', ['Mazda 6']],
    ['Returned, 1', 'Returned', ['Mazda CX-5']],
    ['Over 60 days, 1', 'Over 60 days', ['Mazda 2']],
    ['1 item, 0–30 days, $20,000', '0–30 days', ['Mazda MX-5']],
    ['1 item, 31–60 days, $80,000', '31–60 days', ['Mazda 3']],
    ['1 item, Over 60 days, $40,000', 'Over 60 days', ['Mazda 2']],
    ['Over 60 days, no views this week, 1', 'Aged, no views', ['Mazda 2']],
    ['COE running out, 1', 'COE running out', ['Mazda MX-5']],
  ])('"%s" opens Stock on the filter "%s"', async (buttonName, chipName, expectedNames) => {
    await renderApp({ items: ITEMS });

    await pressButton(buttonName);

    expect(screen.getByRole('checkbox', { name: chipName })).toBeChecked();
    expect(getRowNames()).toEqual(expectedNames);
  });

  it('replaces the filter and the search left in Stock when a tile is pressed again', async () => {
    await renderApp({ items: ITEMS });
    await pressButton('Returned, 1');
    await pressFilterChip('Listed');
    await searchStock('mx5');
    await openTab('Overview');

    await pressButton('Returned, 1');

    expect(getRowNames()).toEqual(['Mazda CX-5']);
  });

  it('labels each bar with its count once the chart has a width', async () => {
    await renderApp({ items: [5, 5, 5, 5, 40, 40, 40].map((dayCount) => buildCar('2', dayCount)) });

    fireEvent(screen.getByText('0–30'), 'layout', { nativeEvent: { layout: { width: 340 } } });

    expect(screen.getAllByText(/^[34]$/, { includeHiddenElements: true })).toHaveLength(2);
  });

  it('updates on pull to refresh', async () => {
    const { apiClient } = await renderApp({ items: ITEMS });
    apiClient.server.changeItem(ITEMS[0].id, { ownPrice: 3_000_000 });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushPromises();

    expect(screen.getByText('$130,000')).toBeVisible();
  });

  it('counts an item as aged from the minute in which it passes 60 days', async () => {
    await renderApp({ items: [buildItem({ createdAt: getPastTimestamp(61, NOW + MINUTE_MS) })] });
    const tile = getButton('Over 60 days, 0');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(tile).toHaveAccessibleName('Over 60 days, 1');
  });
});

describe('Most viewed this week', () => {
  it('opens an item', async () => {
    await renderApp({ items: ITEMS, itemViews: ITEM_VIEWS });

    await pressButton(/12 views this week/);

    expect(screen.getByRole('heading', { name: 'Mazda 3' })).toBeVisible();
  });

  it('empties at midnight on Monday', async () => {
    await renderApp({ items: ITEMS, itemViews: ITEM_VIEWS });
    const viewCount = screen.getByText('12 views this week');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(viewCount).not.toBeOnTheScreen();
    expect(screen.getByText(/^No views yet this week/)).toBeVisible();
  });

  it('gives the time of the counts while offline', async () => {
    const { apiClient } = await renderApp({ items: ITEMS, itemViews: ITEM_VIEWS });
    apiClient.setOffline(true);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushPromises();

    expect(screen.getByText('Views as of 11:59 pm')).toBeVisible();
  });
});

describe('Worth a look', () => {
  it.each([
    ['2027-03-14', 'COE expires 14 Mar 2027'],
    ['2027-01-09', 'COE expired 9 Jan 2027'],
  ])('describes a coeExpiry of %s as "%s"', async (coeExpiry, expectedText) => {
    await renderApp({
      items: [buildCar('3', 1, { carDetails: { ...EXPIRING_DETAILS, coeExpiry } })],
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is hidden when no item has an alert', async () => {
    await renderApp({ items: [buildCar('3', 1)] });

    expect(screen.queryByText('Worth a look')).toBeNull();
  });
});
