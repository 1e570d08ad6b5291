import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { announceChange, flushPromises, pressButton } from '../../../dev/jest/renderApp';
import { renderItemDetail } from '../../../dev/jest/renderItemDetail';
import { ApiError } from '../../api/errors';

const ACTION_NAMES = ['Edit', 'Change price', 'Take Off Shelf', 'Relist', 'Delete item'];
const STILL_FOR_SALE_MESSAGE = 'Saved. Shoppers can still buy it until you’re back online.';

describe('Item Detail actions', () => {
  it.each([
    ['listed', ['Edit', 'Change price', 'Take Off Shelf', 'Delete item']],
    ['offShelf', ['Edit', 'Change price', 'Relist', 'Delete item']],
    ['returned', ['Edit', 'Change price', 'Relist']],
    ['sold', []],
  ])('offers an item that is %s %j', async (status, expectedNames) => {
    await renderItemDetail(buildItem({ status }));

    const names = ACTION_NAMES.filter((name) => screen.queryByRole('button', { name }));

    expect(names).toEqual(expectedNames);
  });

  it('ignores a tap just after a colleague took the item off', async () => {
    const { changeServerItem, getServerItem } = await renderItemDetail(buildItem());
    await changeServerItem({ status: 'offShelf' });

    fireEvent.press(screen.getByRole('button', { name: 'Relist' }));
    await flushPromises();

    expect(getServerItem().status).toBe('offShelf');
  });

  it('names the item in the toast of a take-off', async () => {
    await renderItemDetail(buildItem());

    await pressButton('Take Off Shelf');

    expect(screen.getByText('Mazda 3 taken off the shelf.')).toBeOnTheScreen();
  });

  it('does not call an item relisted when Undo finds it deleted', async () => {
    const { changeServerItem } = await renderItemDetail(buildItem());
    await pressButton('Take Off Shelf');
    await changeServerItem({ deleted: true });

    await pressButton('Undo');

    expect(screen.queryByText(/back on the marketplace/)).toBeNull();
  });

  it('relists the item on Undo', async () => {
    const { getServerItem } = await renderItemDetail(buildItem());
    await pressButton('Take Off Shelf');

    await pressButton('Undo');

    const statuses = getServerItem().statusEvents.map((event) => event.to);
    expect(statuses).toEqual(['listed', 'offShelf', 'listed']);
  });

  it('says that an item taken off while offline can still be bought', async () => {
    const { goOffline } = await renderItemDetail(buildItem());
    await goOffline();

    await pressButton('Take Off Shelf');

    expect(screen.getByText('Taking off…')).toBeOnTheScreen();
    expect(screen.getByText(STILL_FOR_SALE_MESSAGE)).toBeOnTheScreen();
  });

  it('reports a take-off that could not be stored, and leaves the item listed', async () => {
    const { services } = await renderItemDetail(buildItem());
    services.storage.setDiskFull(true);

    await pressButton('Take Off Shelf');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('Listed')).toBeOnTheScreen();
  });

  it('brings a returned item back off shelf on Relist', async () => {
    const { getServerItem } = await renderItemDetail(buildItem({ status: 'returned' }));

    await pressButton('Relist');

    expect(getServerItem().status).toBe('offShelf');
  });

  it('lists a returned item on "List now"', async () => {
    const { getServerItem } = await renderItemDetail(buildItem({ status: 'returned' }));
    await pressButton('Relist');

    await pressButton('List now');

    expect(getServerItem().status).toBe('listed');
  });
});

describe('deleting an item', () => {
  it.each([true, false])('follows a confirmation of %s', async (isConfirmed) => {
    const { services, getServerItem } = await renderItemDetail(buildItem());
    services.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Delete item');

    expect(getServerItem().deleted).toBe(isConfirmed);
  });

  it('says that an item deleted while offline can still be bought', async () => {
    const { goOffline } = await renderItemDetail(buildItem());
    await goOffline();

    await pressButton('Delete item');

    expect(screen.getByText(STILL_FOR_SALE_MESSAGE)).toBeOnTheScreen();
  });

  it('does not call an item deleted that sold while the dialog was open', async () => {
    const item = buildItem();
    const { services, changeServerItem } = await renderItemDetail(item);
    let answerDialog;
    services.confirm.mockReturnValue(new Promise((resolve) => (answerDialog = resolve)));
    await pressButton('Delete item');
    await changeServerItem({ status: 'sold', soldAt: item.createdAt });

    answerDialog(true);
    await flushPromises();

    expect(screen.getByText('Already sold')).toBeOnTheScreen();
    expect(screen.queryByText('Mazda 3 deleted.')).toBeNull();
  });

  it('explains that a colleague deleted the open item', async () => {
    const { changeServerItem } = await renderItemDetail(buildItem());

    await changeServerItem({ deleted: true });

    expect(screen.getByText('This item is no longer in stock')).toBeOnTheScreen();
  });
});

describe('while the server fails', () => {
  it.each(['Take Off Shelf', 'Delete item'])(
    '%s says that the item can still be bought',
    async (buttonName) => {
      const { apiClient } = await renderItemDetail(buildItem());
      const error = new ApiError({ status: 503, code: 'service_unavailable' });
      jest.spyOn(apiClient, 'pullChanges').mockRejectedValue(error);
      jest.spyOn(apiClient, 'pushOperations').mockRejectedValue(error);
      await announceChange(apiClient);

      await pressButton(buttonName);

      expect(screen.getByText(STILL_FOR_SALE_MESSAGE)).toBeOnTheScreen();
    },
  );
});
