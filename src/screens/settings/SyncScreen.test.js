import { act, screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { advanceTime } from '../../../dev/jest/advanceTime';
import { openTab, pressButton, renderApp } from '../../../dev/jest/renderApp';
import { addItemWithPhoto, storeUnsentWork } from '../../../dev/jest/storeUnsentWork';
import { ApiError } from '../../api/errors';
import { MAX_RETRY_DELAY_MS } from '../../sync/backoff';

jest.useFakeTimers();

const item = buildItem();

const takeOffItem = (syncEngine) => syncEngine.takeOffItems([item.id]);
const deleteItem = (syncEngine) => syncEngine.deleteItem(item.id);
const changePrice = (syncEngine) =>
  syncEngine.updateItem(item.id, { ownPrice: 9_000_000 }, { ownPrice: item.ownPrice });
const editDetails = (syncEngine) =>
  syncEngine.updateItem(
    item.id,
    { condition: 'fair', notes: 'Dent' },
    { condition: 'good', notes: '' },
  );

async function openSync(options) {
  await renderApp(options);
  await openTab('Settings');
  await pressButton(/^Sync/);
}

/** Opens Sync after the server, whose item has `serverChanges`, has refused `makeChanges`. */
async function openRefusals(makeChanges, serverChanges) {
  const app = await storeUnsentWork([item], makeChanges);
  app.apiClient.server.changeItem(item.id, serverChanges);
  await openSync(app);
  await pressButton('Dismiss');
  return app;
}

describe('SyncScreen', () => {
  it('shows the time of the last sync when up to date', async () => {
    await openSync();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced \d+:\d\d/)).toBeOnTheScreen();
  });

  it.each([
    ['Take off shelf', takeOffItem],
    ['Delete item', deleteItem],
    ['Change price to $90,000', changePrice],
    ['Edit condition, notes', editDetails],
  ])('lists the waiting change "%s" under the item name', async (expectedText, makeChanges) => {
    const app = await storeUnsentWork([item], makeChanges);
    app.apiClient.setOffline(true);

    await openSync(app);

    expect(screen.getByText('Mazda 3')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sends the waiting changes on Sync Now', async () => {
    const app = await storeUnsentWork([item], takeOffItem);
    app.apiClient.setOffline(true);
    await openSync(app);
    app.apiClient.setOffline(false);

    await pressButton('Sync Now');

    expect(app.apiClient.server.getItem(item.id).status).toBe('offShelf');
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('Waiting photos', () => {
  it('shows the progress of an upload', async () => {
    const app = await storeUnsentWork([], addItemWithPhoto);
    const uploadPhoto = jest.spyOn(app.apiClient, 'uploadPhoto');
    uploadPhoto.mockReturnValue(new Promise(() => {}));
    await openSync(app);
    const [, , { onProgress }] = uploadPhoto.mock.lastCall;

    act(() => onProgress(0.4));

    const progressBar = screen.getByRole('progressbar', { name: 'Uploading 1 photo' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  it('uploads a failed photo on Retry', async () => {
    const app = await storeUnsentWork([], addItemWithPhoto);
    const uploadPhoto = jest.spyOn(app.apiClient, 'uploadPhoto');
    uploadPhoto.mockRejectedValue(new ApiError({ status: 500, code: 'server_error' }));
    await openSync(app);
    for (let retryCount = 0; retryCount < 4; retryCount += 1) {
      await advanceTime(MAX_RETRY_DELAY_MS);
    }
    uploadPhoto.mockRestore();

    await pressButton('Retry Mazda 3');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});

describe('Needs attention', () => {
  it.each([
    ['This item changed before your change arrived.', { ownPrice: 9_500_000 }],
    ['The marketplace sold this item before your change arrived.', { status: 'sold' }],
    ['This item was deleted before your change arrived.', { deleted: true }],
  ])('explains: %s', async (expectedText, serverChanges) => {
    await openRefusals(changePrice, serverChanges);

    expect(screen.getByText('Mazda 3')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reviews a stale edit in Edit Item, with the refused value filled in', async () => {
    await openRefusals(changePrice, { ownPrice: 9_500_000 });

    await pressButton('Review Mazda 3');

    expect(screen.getByRole('heading', { name: 'Edit Item' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Your price/)).toHaveDisplayValue(/^90,?000$/);
  });

  it('reviews a rejected create in Add Item', async () => {
    const app = await storeUnsentWork([], addItemWithPhoto);
    app.apiClient.server.rejectNextOperation({ ownPrice: ['max_value'] });
    await openSync(app);
    await pressButton('Dismiss');

    await pressButton('Review Mazda 3');

    expect(await screen.findByText('1 of 8 photos')).toBeOnTheScreen();
  });

  it('reviews an edit of a sold item in Item Detail', async () => {
    await openRefusals(changePrice, { status: 'sold', soldAt: item.createdAt });

    await pressButton('Review Mazda 3');

    expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
  });

  it('removes a refused take-off once it has been reviewed', async () => {
    await openRefusals(takeOffItem, { status: 'sold', soldAt: item.createdAt });
    await pressButton('Review Mazda 3');

    await pressButton('Back');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('keeps a refused edit if the discard dialog is cancelled', async () => {
    const { services } = await openRefusals(changePrice, { ownPrice: 9_500_000 });
    services.confirm.mockResolvedValue(false);

    await pressButton('Discard Mazda 3');

    expect(screen.getByText('Change price to $90,000')).toBeOnTheScreen();
  });

  it('removes every refusal on Discard all', async () => {
    const makeChanges = (syncEngine) => changePrice(syncEngine).then(() => takeOffItem(syncEngine));
    await openRefusals(makeChanges, { deleted: true });

    await pressButton('Discard all');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
