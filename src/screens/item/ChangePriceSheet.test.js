import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { getHeading, pressButton } from '../../../dev/jest/renderApp';
import { renderItemDetail } from '../../../dev/jest/renderItemDetail';
import { BottomSheet } from '../../components/BottomSheet';

async function renderChangePrice() {
  const app = await renderItemDetail(buildItem({ ownPrice: 10_000_000 }));
  await pressButton('Change price');
  return app;
}

async function savePrice(text) {
  fireEvent.changeText(screen.getByLabelText('Your price (SGD)'), text);
  await pressButton('Save Price');
}

describe('Change price', () => {
  it('names the item', async () => {
    await renderChangePrice();

    expect(within(screen.UNSAFE_getByType(BottomSheet)).getByText('Mazda 3')).toBeOnTheScreen();
  });

  it('replaces the form with "Already sold" when the item sells', async () => {
    const { changeServerItem } = await renderChangePrice();

    await changeServerItem({ status: 'sold', soldAt: '2027-01-09T01:12:00Z' });

    expect(getHeading('Already sold')).toBeOnTheScreen();
    expect(screen.getByText('Mazda 3 has been sold, so it can’t be changed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save Price' })).not.toBeOnTheScreen();
  });

  it.each([
    ['−3%', '$111,550'],
    ['−5%', '$109,250'],
    ['−10%', '$103,500'],
  ])('shows the retail price after %s as %s', async (name, expectedRetailPrice) => {
    await renderChangePrice();

    fireEvent.press(screen.getByRole('radio', { name }));

    expect(screen.getByText(expectedRetailPrice)).toBeOnTheScreen();
  });

  it('saves a typed price', async () => {
    const { getServerItem } = await renderChangePrice();

    await savePrice('S$ 98,800');

    expect(getServerItem().ownPrice).toBe(9_880_000);
  });

  it('refuses a price of zero with a message', async () => {
    const { getServerItem } = await renderChangePrice();

    await savePrice('0');

    expect(screen.getByText('Enter a price above $0.')).toBeOnTheScreen();
    expect(getServerItem().ownPrice).toBe(10_000_000);
  });

  it('says that the old price still applies while offline', async () => {
    const { goOffline } = await renderChangePrice();
    await goOffline();

    await savePrice('120,000');

    expect(screen.getByText(/Shoppers can still buy at the old price/)).toBeOnTheScreen();
  });

  it('keeps the typed price when the disk is full', async () => {
    const { services } = await renderChangePrice();
    services.storage.setDiskFull(true);

    await savePrice('98,800');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('98,800')).toBeOnTheScreen();
  });

  it('sends the price that the sheet opened on as the previous price', async () => {
    const { apiClient, changeServerItem } = await renderChangePrice();
    await changeServerItem({ ownPrice: 9_500_000 });
    const pushSpy = jest.spyOn(apiClient, 'pushOperations');

    await savePrice('98,800');

    expect(pushSpy.mock.lastCall[0]).toMatchObject([{ previousFields: { ownPrice: 10_000_000 } }]);
  });
});
