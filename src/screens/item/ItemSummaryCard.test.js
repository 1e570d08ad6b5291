import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { renderItemDetail } from '../../../dev/jest/renderItemDetail';

describe('the summary on Item Detail', () => {
  it("shows last week's views apart from this week's", async () => {
    const item = buildItem();

    await renderItemDetail(item, {
      itemViews: [{ itemId: item.id, weekStart: '2026-12-28', count: 7 }],
    });

    expect(screen.getByText('0 views this week')).toBeOnTheScreen();
    expect(screen.getByText('7 last week')).toBeOnTheScreen();
  });

  it('shows the time of the views while offline', async () => {
    const { goOffline } = await renderItemDetail(buildItem());

    await goOffline();

    expect(screen.getByText('As of 9:12 am')).toBeOnTheScreen();
  });

  it.each([
    ['2026-12-01T23:59:00Z', 'Sold within a day'],
    ['2026-12-02T00:00:00Z', 'Sold after 1 day'],
    ['2026-12-13T06:00:00Z', 'Sold after 12 days'],
  ])('describes a sale at %s as "%s"', async (soldAt, expectedText) => {
    const item = buildItem({ status: 'sold', createdAt: '2026-12-01T00:00:00Z', soldAt });

    await renderItemDetail(item);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2031-08-14', '4 years 7 months of COE left'],
    ['2028-01-09', '1 year of COE left'],
    ['2027-07-09', '6 months of COE left'],
    ['2027-07-08', 'COE runs out in 5 months'],
    ['2027-01-09', 'COE runs out in less than a month'],
    ['2027-01-08', 'This COE has expired.'],
  ])('describes a COE that expires on %s as "%s"', async (coeExpiry, expectedText) => {
    const carDetails = { regMonth: '2017-01', coeExpiry, mileageKm: 90_000 };

    await renderItemDetail(buildItem({ carDetails }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
