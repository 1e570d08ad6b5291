import { screen } from '@testing-library/react-native';

import { buildItem, buildPhoto } from '../../../dev/fakes/factories';
import {
  fillAttributes,
  goBackWithSystem,
  openItem,
  pickDate,
  pressOption,
  PRICE_LABEL,
  takePhoto,
} from '../../../dev/jest/itemFormSteps';
import { announceChange, pressButton, typeText } from '../../../dev/jest/renderApp';
import { renderAppWithCamera, restartApp } from '../../../dev/jest/renderAppWithCamera';

const PHOTOS = ['a', 'b', 'c'].map((id) => buildPhoto({ id }));
const NEW_PHOTO_ID = expect.stringMatching(/^[\da-f-]{36}$/);

async function openEditItem(overrides) {
  const item = buildItem(overrides);
  const app = await renderAppWithCamera({ items: [item] });
  const pushOperations = jest.spyOn(app.apiClient, 'pushOperations');
  await openItem(item);
  await pressButton('Edit');

  async function receiveChanges(changes) {
    app.apiClient.server.changeItem(item.id, changes);
    await announceChange(app.apiClient);
  }

  const getSentOperations = () => pushOperations.mock.calls.flat(2);
  return { ...app, item, getSentOperations, receiveChanges };
}

beforeEach(() => jest.useFakeTimers());

describe('saving', () => {
  it('sends only the changed field, with its loaded value', async () => {
    const { getSentOperations } = await openEditItem({ stockReference: 'SJK  1234' });
    await pressOption('Fair');

    await pressButton('Save Changes');

    const [{ fields, previousFields }] = getSentOperations();
    expect(fields).toEqual({ condition: 'fair' });
    expect(previousFields).toEqual({ condition: 'good' });
  });

  it('sends nothing when the same price is typed another way', async () => {
    const { getSentOperations } = await openEditItem({ ownPrice: 897_500 });
    await typeText(PRICE_LABEL, '8975.00');

    await pressButton('Save Changes');

    expect(getSentOperations()).toEqual([]);
  });

  it('does not overwrite a change that arrived while the form was open', async () => {
    const { apiClient, item, receiveChanges } = await openEditItem();
    await pressOption('Fair');
    await receiveChanges({ ownPrice: 9_000_000 });

    await pressButton('Save Changes');

    expect(apiClient.server.getItem(item.id)).toMatchObject({
      condition: 'fair',
      ownPrice: 9_000_000,
    });
  });

  it('warns that the old price still applies while offline', async () => {
    const { apiClient, receiveChanges } = await openEditItem();
    apiClient.setOffline(true);
    await receiveChanges({});
    await typeText(PRICE_LABEL, '105000');

    await pressButton('Save Changes');

    expect(screen.getByText(/Shoppers can still buy at the old price/)).toBeOnTheScreen();
  });

  it('sends an earlier date added as the start of that local day', async () => {
    const { getSentOperations } = await openEditItem();
    await pressButton(/^More/);
    await pickDate('Date added', new Date(2024, 9, 29, 15));

    await pressButton('Save Changes');

    expect(getSentOperations()[0].fields).toEqual({ createdAt: '2024-10-28T16:00:00.000Z' });
  });
});

describe('changing the category', () => {
  it('keeps everything if the dealer declines', async () => {
    const { services } = await openEditItem();
    services.confirm.mockResolvedValue(false);

    await pressOption('Bag');

    expect(services.confirm.mock.lastCall[0].message).toBe(
      'These will be cleared: Brand, Model, Registration month, COE expiry, Mileage (km).',
    );
    expect(screen.getByLabelText('Mileage (km)')).toHaveDisplayValue('41,000');
  });

  it('replaces the car details with box contents', async () => {
    const { getSentOperations } = await openEditItem();
    await pressOption('Bag');
    await fillAttributes('Chanel', 'Boy');

    await pressButton('Save Changes');

    expect(getSentOperations()[0].fields).toEqual({
      category: 'bag',
      brand: 'Chanel',
      model: 'Boy',
      carDetails: null,
      luxuryDetails: { boxContents: [] },
    });
  });
});

describe('photos', () => {
  it.each([
    ['Move left', 3, ['a', 'c', 'b']],
    ['Move right', 1, ['b', 'a', 'c']],
    ['Make cover', 3, ['c', 'a', 'b']],
    ['Remove', 2, ['a', 'c']],
    ['Rotate', 2, ['a', NEW_PHOTO_ID, 'c']],
  ])('applies "%s" to photo %d', async (buttonName, position, photoIds) => {
    const { getSentOperations } = await openEditItem({ photos: PHOTOS });
    await pressOption(new RegExp(`^Photo ${position} of 3`));

    await pressButton(buttonName);
    await pressButton('Save Changes');

    expect(getSentOperations()[0].fields).toEqual({ photoIds });
  });

  it.each([
    ['adds a photo', 'Add photo', ['a', 'missing', NEW_PHOTO_ID]],
    ['replaces the missing photo', 'Retake', ['a', NEW_PHOTO_ID]],
  ])('%s through the camera', async (_, buttonName, photoIds) => {
    const photos = [PHOTOS[0], buildPhoto({ id: 'missing', blobKey: null })];
    const { getSentOperations } = await openEditItem({ photos });
    await pressButton(buttonName);
    await takePhoto();
    await pressButton('Done');

    await pressButton('Save Changes');

    expect(getSentOperations()[0].fields).toEqual({ photoIds });
  });

  it('refuses to save without a photo', async () => {
    const { getSentOperations } = await openEditItem();
    await pressButton('Remove');

    await pressButton('Save Changes');

    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
    expect(getSentOperations()).toEqual([]);
  });
});

describe('unsaved changes', () => {
  it('asks before going back discards them', async () => {
    const { services } = await openEditItem();
    services.confirm.mockResolvedValue(false);
    await typeText(PRICE_LABEL, '95000');

    await goBackWithSystem();

    expect(services.confirm.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('95,000');
  });

  it('goes back from the camera to the form', async () => {
    await openEditItem();
    await pressButton('Add photo');

    await goBackWithSystem();

    expect(screen.getByRole('heading', { name: 'Edit Item' })).toBeOnTheScreen();
  });

  it('restores them after a kill', async () => {
    const { apiClient, services, item } = await openEditItem();
    await typeText(PRICE_LABEL, '95000');
    await restartApp({ apiClient, services });
    await openItem(item);

    await pressButton('Edit');

    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('95,000');
  });
});

describe('changes made elsewhere', () => {
  it.each([
    [{ status: 'sold', soldAt: '2027-01-15T04:00:00Z' }, 'Already sold'],
    [{ deleted: true }, 'This item was deleted'],
  ])('replaces the form after %j with "%s"', async (changes, expectedTitle) => {
    const { receiveChanges } = await openEditItem();
    await pressOption('Fair');

    await receiveChanges(changes);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('applies a stale change after Review and resolves its refusal', async () => {
    const { apiClient, item } = await openEditItem();
    await typeText(PRICE_LABEL, '95000');
    apiClient.server.changeItem(item.id, { ownPrice: 9_800_000, condition: 'fair' });
    await pressButton('Save Changes');
    await pressButton('Open Sync');
    await pressButton(/^Review/);

    await pressButton('Save Changes');

    expect(apiClient.server.getItem(item.id)).toMatchObject({
      ownPrice: 9_500_000,
      condition: 'fair',
    });
    expect(screen.queryByRole('button', { name: /^Review/ })).not.toBeOnTheScreen();
  });
});
