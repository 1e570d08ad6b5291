import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { announceChange, openTab, pressButton, renderApp } from '../../../dev/jest/renderApp';
import { storeUnsentWork } from '../../../dev/jest/storeUnsentWork';

jest.useFakeTimers();

const ITEMS = ['car', 'bag', 'watch', 'jewellery', 'other'].map((category) =>
  buildItem({ category }),
);
const [car, bag] = ITEMS;

function setServerStatus(apiClient, items, status) {
  items.forEach(({ id, category }) =>
    apiClient.server.putItem(buildItem({ id, category, status })),
  );
}

async function announceStatus(apiClient, items, status) {
  setServerStatus(apiClient, items, status);
  await announceChange(apiClient);
}

async function renderWithLateTakeOff(items) {
  const itemIds = items.map(({ id }) => id);
  const app = await storeUnsentWork(items, (syncEngine) => syncEngine.takeOffItems(itemIds));
  setServerStatus(app.apiClient, items, 'sold');
  return renderApp(app);
}

describe('Already sold', () => {
  it.each([
    [1, /Mazda 3/],
    [5, /Mazda 3, Hermès Kelly 28, Rolex Submariner and 2 more/],
  ])('names %i sold items', async (itemCount, expectedText) => {
    await renderWithLateTakeOff(ITEMS.slice(0, itemCount));

    expect(screen.getByLabelText('Already sold')).toHaveTextContent(expectedText);
  });

  it('is shown again after a restart', async () => {
    const app = await renderWithLateTakeOff([car]);
    screen.unmount();

    await renderApp(app);

    expect(screen.getByText('Already sold')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderWithLateTakeOff([car]);
    await pressButton('Dismiss');
    screen.unmount();

    await renderApp(app);

    expect(screen.queryByText('Already sold')).not.toBeOnTheScreen();
  });

  it('opens the item on View Item', async () => {
    await renderWithLateTakeOff([car]);

    await pressButton('View Item');

    expect(screen.getByText('Sold on the marketplace')).toBeOnTheScreen();
  });
});

describe('a refused change', () => {
  it('is announced with a button that opens Sync', async () => {
    const app = await storeUnsentWork([car], (syncEngine) =>
      syncEngine.updateItem(car.id, { condition: 'fair' }, { condition: car.condition }),
    );
    app.apiClient.server.changeItem(car.id, { condition: 'poor' });
    await renderApp(app);

    await pressButton('Open Sync');

    expect(screen.getByRole('button', { name: 'Review Mazda 3' })).toBeOnTheScreen();
  });
});

describe('marketplace events', () => {
  it.each([
    ['Sold: Mazda 3', [car], 'sold'],
    ['Sold: Mazda 3, Hermès Kelly 28', [car, bag], 'sold'],
    ['Returned: Mazda 3', [car], 'returned'],
  ])('announces "%s"', async (expectedText, items, status) => {
    const { apiClient } = await renderApp({ items });

    await announceStatus(apiClient, items, status);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('delays a sale until the toast with Undo has expired', async () => {
    const { apiClient } = await renderApp({ items: [car, bag] });
    await openTab('Stock');
    fireEvent.press(await screen.findByText('Mazda 3'));
    await pressButton('Take Off Shelf');

    await announceStatus(apiClient, [bag], 'sold');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(
      await screen.findByText('Sold: Hermès Kelly 28', {}, { interval: 1000 }),
    ).toBeOnTheScreen();
  });
});
