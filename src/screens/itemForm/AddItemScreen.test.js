import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { buildItem } from '../../../dev/fakes/factories';
import {
  fillAttributes,
  goBackWithSystem,
  openAddItem,
  openItem,
  pickDate,
  pickRegistrationMonth,
  pressOption,
  PRICE_LABEL,
  startItem,
  takePhoto,
} from '../../../dev/jest/itemFormSteps';
import { flushPromises, getHeading, pressButton, typeText } from '../../../dev/jest/renderApp';
import { renderAppWithCamera, restartApp } from '../../../dev/jest/renderAppWithCamera';

async function fillBagForm() {
  const app = await renderAppWithCamera();
  await startItem('Bag');
  await fillAttributes('Hermès', 'Kelly 28');
  await pressButton('Next');
  await typeText(PRICE_LABEL, '24500');
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('saving', () => {
  it('creates a car with the values of the native pickers', async () => {
    const { apiClient } = await renderAppWithCamera();
    await startItem('Car');
    await fillAttributes('Mazda', '3');
    await pickRegistrationMonth('August', 2021);
    await pickDate('COE expiry', new Date(2031, 7, 14));
    await typeText('Mileage (km)', '41 000 km');
    await pressButton('Next');
    await typeText(PRICE_LABEL, 'S$100000');

    await pressButton('Save and List');

    expect(apiClient.server.listItems()).toMatchObject([
      {
        category: 'car',
        brand: 'Mazda',
        model: '3',
        condition: 'good',
        ownPrice: 10_000_000,
        carDetails: { regMonth: '2021-08', coeExpiry: '2031-08-14', mileageKm: 41_000 },
        photos: [{ blobKey: expect.any(String) }],
      },
    ]);
  });

  it('replaces the flow with Item Detail', async () => {
    await fillBagForm();
    await pressButton('Save and List');

    await pressButton('Back');

    expect(getHeading('Overview')).toBeOnTheScreen();
  });

  it('creates one item when Save is tapped three times', async () => {
    const { apiClient } = await fillBagForm();
    const saveButton = screen.getByRole('button', { name: 'Save and List' });

    act(() => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
    await flushPromises();

    expect(apiClient.server.listItems()).toHaveLength(1);
  });

  it('keeps the form when the disk is full', async () => {
    const { services } = await fillBagForm();
    services.storage.setDiskFull(true);

    await pressButton('Save and List');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('24,500');
  });

  it('saves once space has been freed', async () => {
    const { apiClient, services } = await fillBagForm();
    services.storage.setDiskFull(true);
    await pressButton('Save and List');
    services.storage.setDiskFull(false);

    await pressButton('Save and List');

    expect(apiClient.server.listItems()).toHaveLength(1);
  });
});

describe('going back', () => {
  it('returns to the previous step with its values', async () => {
    await fillBagForm();

    await goBackWithSystem();

    expect(screen.getByRole('button', { name: 'Model: Kelly 28' })).toBeOnTheScreen();
  });

  it.each([
    [false, 'Add Item'],
    [true, 'Overview'],
  ])(
    'from the camera with a photo, when discarding is %s, shows %s',
    async (isConfirmed, title) => {
      const { services } = await renderAppWithCamera();
      services.confirm.mockResolvedValue(isConfirmed);
      await openAddItem();
      await takePhoto();

      await goBackWithSystem();

      expect(services.confirm.mock.calls).toMatchObject([[{ title: 'Discard this item?' }]]);
      expect(getHeading(title)).toBeOnTheScreen();
    },
  );

  it('closes an untouched form without asking', async () => {
    const { services } = await renderAppWithCamera();
    await openAddItem();

    await pressButton('Close');

    expect(services.confirm).not.toHaveBeenCalled();
    expect(getHeading('Overview')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('resumes on the same step after a kill', async () => {
    await restartApp(await fillBagForm());
    await openAddItem();

    await pressButton('Continue');

    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('24,500');
  });

  it('starts an empty form instead of the draft', async () => {
    await restartApp(await fillBagForm());
    await openAddItem();

    await pressButton('Discard and Start New');

    expect(screen.getByText('0 of 8 photos')).toBeOnTheScreen();
  });

  it.each([
    ['saved', ['Save and List', 'Back']],
    ['discarded', ['Back', 'Back', 'Back', 'Close']],
  ])('offers no draft after the item was %s', async (_, buttonNames) => {
    await fillBagForm();
    for (const buttonName of buttonNames) await pressButton(buttonName);

    await openAddItem();

    expect(screen.getByText('0 of 8 photos')).toBeOnTheScreen();
  });

  it('recovers the photo chosen in a picker that outlived the app', async () => {
    const app = await renderAppWithCamera();
    await openAddItem();
    await takePhoto();
    launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    await pressButton('Library');
    await restartApp(app);
    getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
    await openAddItem();

    await pressButton('Continue');

    expect(screen.getByText('2 of 8 photos')).toBeOnTheScreen();
  });
});

describe('Add similar', () => {
  it('needs only a photo and a condition', async () => {
    const item = buildItem({ category: 'bag', materials: ['Canvas'], stockReference: 'B-204' });
    const { apiClient } = await renderAppWithCamera({ items: [item] });
    await openItem(item);
    await pressButton('More actions');
    await pressButton(/^Add similar/);
    await takePhoto();
    await pressButton('Next');
    await pressOption('Fair');
    await pressButton('Next');

    await pressButton('Save and List');

    const { category, brand, model, materials, ownPrice } = item;
    expect(apiClient.server.listItems()[1]).toMatchObject({
      category,
      brand,
      model,
      materials,
      ownPrice,
      condition: 'fair',
      stockReference: '',
    });
  });
});

describe('reviewing a refused create', () => {
  it('saves the item with its unsent photo and resolves the refusal', async () => {
    const { apiClient } = await fillBagForm();
    apiClient.server.rejectNextOperation({ ownPrice: ['max_value'] });
    await pressButton('Save and List');
    await pressButton('Open Sync');
    await pressButton(/^Review/);
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Save and List');
    await pressButton('Back');

    expect(apiClient.server.listItems()).toMatchObject([
      { model: 'Kelly 28', photos: [{ blobKey: expect.any(String) }] },
    ]);
    expect(screen.queryByRole('button', { name: /^Review/ })).not.toBeOnTheScreen();
  });
});
