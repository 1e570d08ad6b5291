import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { announceChange, getHeading, openTab, pressButton } from '../../../dev/jest/renderApp';
import { getRow, pressFilterChip, renderStock, searchStock } from '../../../dev/jest/stockScreen';

const ITEMS = [
  buildItem({ category: 'bag', ownPrice: 2_450_000 }),
  buildItem({ category: 'bag', model: 'Birkin 30', ownPrice: 897_500 }),
  buildItem({ category: 'watch', ownPrice: 1_000_000, status: 'offShelf' }),
  buildItem({ category: 'car', ownPrice: 9_000_000, status: 'sold' }),
];

const getServerValues = (apiClient, field) =>
  ITEMS.map((item) => apiClient.server.getItem(item.id)[field]);

async function renderWithAllSelected() {
  const app = await renderStock({ items: ITEMS });
  await pressFilterChip('All');
  await pressButton('Select');
  await pressButton('Select all');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('selecting', () => {
  it('starts on a long press, with that row selected', async () => {
    await renderStock({ items: ITEMS });

    fireEvent(getRow('Hermès Kelly 28'), 'longPress');

    expect(getHeading('1 selected')).toBeVisible();
    expect(getRow('Hermès Kelly 28')).toBeChecked();
  });

  it('deselects a selected row when it is pressed', async () => {
    await renderWithAllSelected();

    fireEvent.press(getRow('Mazda 3'));

    expect(getHeading('3 selected')).toBeVisible();
    expect(getRow('Mazda 3')).not.toBeChecked();
  });

  it('limits Select all to the items that match', async () => {
    await renderStock({ items: ITEMS });
    await searchStock('hermes');
    await pressButton('Select');

    await pressButton('Select all');

    expect(getHeading('2 selected')).toBeVisible();
  });

  it('empties on Deselect all', async () => {
    await renderWithAllSelected();

    await pressButton('Deselect all');

    expect(getHeading('Select items')).toBeVisible();
  });

  it('keeps and counts the selected items that a search hides', async () => {
    await renderWithAllSelected();

    await searchStock('rolex');

    expect(getHeading('4 selected')).toBeVisible();
    expect(screen.getByText('1 item · 3 more selected')).toBeVisible();
  });

  it('drops an item that a colleague deletes', async () => {
    const { apiClient } = await renderWithAllSelected();
    apiClient.server.changeItem(ITEMS[0].id, { deleted: true });

    await announceChange(apiClient);

    expect(getHeading('3 selected')).toBeVisible();
  });

  it('hides the toast of the previous action', async () => {
    await renderWithAllSelected();
    await pressButton('Take Off Shelf');
    const undoButton = await screen.findByRole('button', { name: 'Undo' });

    await pressButton('Select');

    expect(undoButton).not.toBeOnTheScreen();
  });

  it('disables an action that fits no selected item', async () => {
    await renderStock({ items: ITEMS });

    fireEvent(getRow('Hermès Kelly 28'), 'longPress');

    expect(screen.getByRole('button', { name: 'Relist' })).toBeDisabled();
  });
});

describe('back button', () => {
  const listeners = new Set();
  const pressBack = () => act(() => [...listeners].reverse().some((listener) => listener()));

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  afterEach(() => BackHandler.addEventListener.mockRestore());

  it('ends selection mode and stays on Stock', async () => {
    await renderWithAllSelected();

    pressBack();

    expect(getHeading('Stock')).toBeVisible();
  });

  it('leaves the selection unchanged while another tab is open', async () => {
    await renderWithAllSelected();
    await openTab('Overview');

    pressBack();

    await openTab('Stock');
    expect(getHeading('4 selected')).toBeVisible();
  });
});

describe('take off and relist', () => {
  it.each([
    ['Take Off Shelf', ['offShelf', 'offShelf', 'offShelf', 'sold']],
    ['Relist', ['listed', 'listed', 'listed', 'sold']],
  ])('applies %s to each selected item that allows it', async (buttonName, expectedStatuses) => {
    const { apiClient } = await renderWithAllSelected();

    await pressButton(buttonName);

    expect(getServerValues(apiClient, 'status')).toEqual(expectedStatuses);
  });

  it('reports both the relisted and the restocked items', async () => {
    await renderStock({ items: [ITEMS[2], buildItem({ status: 'returned' })] });
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Relist');

    expect(
      screen.getByText(/Submariner is back on the marketplace. Mazda 3 is back in stock/),
    ).toBeOnTheScreen();
  });

  it('relists on one Undo only the items that were taken off', async () => {
    const { apiClient } = await renderWithAllSelected();
    await pressButton('Take Off Shelf');

    await pressButton('Undo');

    expect(getServerValues(apiClient, 'status')).toEqual(['listed', 'listed', 'offShelf', 'sold']);
  });

  it('names the items that were not changed', async () => {
    await renderWithAllSelected();

    await pressButton('Take Off Shelf');

    expect(screen.getByText('2 items weren’t changed')).toBeVisible();
    expect(screen.getByText('Rolex Submariner, Mazda 3')).toBeVisible();
  });

  it('gives the reason for each item that was not changed', async () => {
    await renderWithAllSelected();
    await pressButton('Take Off Shelf');

    await pressButton('See why');

    expect(screen.getByRole('button', { name: /Already off the shelf/ })).toHaveTextContent(
      /Rolex/,
    );
    expect(screen.getByRole('button', { name: /Already sold/ })).toHaveTextContent(/Mazda/);
  });

  it('keeps the selection when storage is full', async () => {
    const { services } = await renderWithAllSelected();
    services.storage.setDiskFull(true);

    await pressButton('Take Off Shelf');

    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(getHeading('4 selected')).toBeVisible();
  });
});

describe('change price', () => {
  async function openRepriceSheet() {
    const app = await renderWithAllSelected();
    await pressButton('Change price');
    return app;
  }

  const typePercentage = (text) =>
    fireEvent.changeText(screen.getByLabelText('Lower by (%)'), text);

  it('shows the old and new totals before saving', async () => {
    await openRepriceSheet();

    fireEvent.press(screen.getByRole('radio', { name: '3%' }));

    expect(screen.getByText('$43,475')).toBeVisible();
    expect(screen.getByText('$42,171')).toBeVisible();
  });

  it('names the items that will not change', async () => {
    await openRepriceSheet();

    expect(screen.getByText('1 item won’t change: Mazda 3')).toBeVisible();
  });

  it.each([
    ['3', [2_376_500, 870_600, 970_000, 9_000_000]],
    ['+10', [2_695_000, 987_300, 1_100_000, 9_000_000]],
  ])('saves whole prices for a typed percentage of %s', async (text, expectedPrices) => {
    const { apiClient } = await openRepriceSheet();
    typePercentage(text);

    await pressButton('Change 3 prices');

    expect(getServerValues(apiClient, 'ownPrice')).toEqual(expectedPrices);
  });

  it('explains an invalid percentage and disables saving', async () => {
    await openRepriceSheet();

    typePercentage('100');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter less than 100%/);
    expect(screen.getAllByRole('button', { name: 'Change price' }).at(-1)).toBeDisabled();
  });

  it('warns offline that shoppers still see the old price', async () => {
    const { apiClient } = await openRepriceSheet();
    apiClient.setOffline(true);
    await announceChange(apiClient);

    await pressButton('Change 3 prices');

    expect(screen.getByText(/still buy at the old price/)).toBeOnTheScreen();
  });

  it('stays open with a message when storage is full', async () => {
    const { services } = await openRepriceSheet();
    services.storage.setDiskFull(true);

    await pressButton('Change 3 prices');

    expect(screen.getByText(/^That wasn’t saved/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Change 3 prices' })).toBeEnabled();
  });
});
