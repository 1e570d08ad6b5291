import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { StockRowContent } from './StockRowContent';
import { buildItem, buildMember, buildPhoto } from '../../../dev/fakes/factories';
import { createFakeApiClient } from '../../../dev/fakes/fakeApiClient';
import { getPastTimestamp } from '../../../dev/fakes/timestamps';
import {
  announceChange,
  createTestServices,
  flushPromises,
  pressButton,
} from '../../../dev/jest/renderApp';
import { getRow, renderStock, searchStock } from '../../../dev/jest/stockScreen';
import { ApiError } from '../../api/errors';

// Counts the renders of the real component.
jest.mock('./StockRowContent', () => ({
  StockRowContent: jest.fn(jest.requireActual('./StockRowContent').StockRowContent),
}));

// The last minute of a Sunday.
const NOW = Date.parse('2027-01-10T23:59:00+08:00');
const MINUTE_MS = 60_000;
const FRAME_MS = 17;

const getRowText = (text) => within(getRow('Mazda 3')).getByText(text);
const queryShelfButtons = () => screen.queryAllByRole('button', { name: /Take Off Shelf|Relist/ });
const swipeRow = (itemName) => fireEvent(getRow(itemName), 'swipeableOpenStartDrag');

async function runAccessibilityAction(itemName, label) {
  const row = getRow(itemName);
  const { name } = row.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('content', () => {
  it('shows the name, status, reference, summary, prices, age and views', async () => {
    const item = buildItem({ stockReference: 'SJK 1234 A', createdAt: getPastTimestamp(94) });

    await renderStock({ items: [item] });

    const texts = within(getRow('Mazda 3')).getAllByRole('text');
    expect(texts.map((text) => text.props.children)).toEqual([
      'Mazda 3',
      'Listed',
      'SJK 1234 A',
      'Aug 2021 · 41,000 km',
      '$100,000',
      'Retail $115,000',
      '94 days',
      '0 views this week',
    ]);
  });

  it.each([
    ['Off shelf', { status: 'offShelf' }],
    ['Returned', { status: 'returned' }],
    ['Uploading', { photos: [buildPhoto({ blobKey: null })] }],
  ])('shows the status "%s"', async (expectedText, overrides) => {
    await renderStock({ items: [buildItem(overrides)] });

    expect(getRowText(expectedText)).toBeVisible();
  });

  it('shows "Upload failed" once the retries of a photo are exhausted', async () => {
    const photo = buildPhoto({ blobKey: null });
    const apiClient = createFakeApiClient({ items: [buildItem({ photos: [photo] })] });
    jest.spyOn(apiClient, 'uploadPhoto').mockRejectedValue(new ApiError({ status: 500 }));
    const services = createTestServices();
    await services.photoFiles.save(buildMember().id, photo.id, new Uint8Array(1));
    await renderStock({ apiClient, services });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(getRowText('Upload failed')).toBeVisible();
  });

  it.each([
    [['Yellow gold', 'Diamond'], 'Yellow gold, Diamond · Good'],
    [[], 'Good'],
  ])('summarizes the materials %j as "%s"', async (materials, expectedText) => {
    await renderStock({ items: [buildItem({ category: 'jewellery', materials })] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('counts the days of a sold item until its sale', async () => {
    const dates = { createdAt: getPastTimestamp(30), soldAt: getPastTimestamp(18) };
    await renderStock({ items: [buildItem({ status: 'sold', ...dates })] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Sold' }));

    expect(getRowText('Sold after 12 days')).toBeVisible();
  });

  it('opens Item Detail when pressed', async () => {
    await renderStock({ items: [buildItem()] });

    fireEvent.press(getRow('Mazda 3'));

    expect(await screen.findByRole('heading', { name: 'Mazda 3' })).toBeVisible();
  });
});

describe('at midnight on Monday', () => {
  it('increments the age', async () => {
    await renderStock({ items: [buildItem({ createdAt: getPastTimestamp(61, NOW + MINUTE_MS) })] });
    const age = getRowText('60 days');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(age).toHaveTextContent('61 days');
  });

  it('resets the views', async () => {
    const item = buildItem();
    const itemViews = [{ itemId: item.id, weekStart: '2027-01-04', count: 12 }];
    await renderStock({ items: [item], itemViews });
    const viewCount = getRowText('12 views this week');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(viewCount).toHaveTextContent('0 views this week');
  });
});

describe.each([
  ['listed', 'Take Off Shelf', 'offShelf'],
  ['offShelf', 'Relist', 'listed'],
  ['returned', 'Relist', 'offShelf'],
])('the action of a %s item', (status, label, expectedStatus) => {
  it('runs from the button that a swipe reveals', async () => {
    const item = buildItem({ status });
    const { apiClient } = await renderStock({ items: [item] });
    swipeRow('Mazda 3');

    await pressButton(label);

    expect(apiClient.server.getItem(item.id).status).toBe(expectedStatus);
  });

  it('runs as an accessibility action', async () => {
    const item = buildItem({ status });
    const { apiClient } = await renderStock({ items: [item] });

    await runAccessibilityAction('Mazda 3', label);

    expect(apiClient.server.getItem(item.id).status).toBe(expectedStatus);
  });
});

describe('swipe', () => {
  const buildItems = () => [buildItem(), buildItem({ category: 'watch', status: 'offShelf' })];

  it('shows "Taking off…" until the server confirms', async () => {
    const { apiClient } = await renderStock({ items: buildItems() });
    apiClient.setOffline(true);
    swipeRow('Mazda 3');

    await pressButton('Take Off Shelf');

    expect(getRowText('Taking off…')).toBeVisible();
  });

  it('closes when another row is swiped', async () => {
    await renderStock({ items: buildItems() });
    swipeRow('Mazda 3');

    swipeRow('Rolex Submariner');

    expect(queryShelfButtons()).toHaveLength(1);
    expect(queryShelfButtons()[0]).toHaveTextContent('Relist');
  });

  it('closes when a colleague changes the item', async () => {
    const items = buildItems();
    const { apiClient } = await renderStock({ items });
    swipeRow('Mazda 3');
    apiClient.server.changeItem(items[0].id, { status: 'offShelf' });

    await announceChange(apiClient);

    expect(queryShelfButtons()).toHaveLength(0);
  });

  it('is not inherited by the item that recycles the row', async () => {
    await renderStock({ items: buildItems() });
    await searchStock('mazda');
    swipeRow('Mazda 3');

    await searchStock('rolex');

    expect(queryShelfButtons()).toHaveLength(0);
  });

  it('has ended when its item returns to the list', async () => {
    await renderStock({ items: buildItems() });
    swipeRow('Mazda 3');
    await searchStock('rolex');

    await searchStock('');

    expect(queryShelfButtons()).toHaveLength(0);
  });
});

describe('render counts', () => {
  async function renderLongList() {
    const items = Array.from({ length: 100 }, (_, index) => buildItem({ model: String(index) }));
    const app = await renderStock({ items });
    // FlashList mounts the rows beyond the viewport one frame after the others.
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    StockRowContent.mockClear();
    return { ...app, items };
  }

  function getRenderedModels() {
    return [...new Set(StockRowContent.mock.calls.map(([props]) => props.item.model))];
  }

  it('renders one row for a take-off', async () => {
    await renderLongList();

    await runAccessibilityAction('Mazda 3', 'Take Off Shelf');

    expect(getRenderedModels()).toEqual(['3']);
  });

  it('renders one row for a pull with one changed item', async () => {
    const { apiClient, items } = await renderLongList();
    apiClient.server.changeItem(items[2].id, { ownPrice: 900 });

    await announceChange(apiClient);

    expect(getRenderedModels()).toEqual(['2']);
  });

  it('renders one row for a pull with one changed view count', async () => {
    const { apiClient, items } = await renderLongList();
    apiClient.server.putViews({ itemId: items[1].id, weekStart: '2027-01-04', count: 5 });

    await announceChange(apiClient);

    expect(getRenderedModels()).toEqual(['1']);
  });

  it('renders no row for an empty pull', async () => {
    const { apiClient } = await renderLongList();
    const pullChanges = jest.spyOn(apiClient, 'pullChanges');

    await announceChange(apiClient);

    expect(pullChanges).toHaveBeenCalledTimes(1);
    expect(getRenderedModels()).toEqual([]);
  });

  it('renders no row for a minute that changes no age', async () => {
    await renderLongList();

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(getRenderedModels()).toEqual([]);
  });
});
