import { planRelist, planRepricing, planTakeOff } from './bulkActions';
import { buildItem } from '../../dev/fakes/factories';
import { MAX_OWN_PRICE } from '../constants/item';

const ITEMS = ['listed', 'offShelf', 'returned', 'sold'].map((status) =>
  buildItem({ id: status, status, ownPrice: 100_000 }),
);

const getReasons = (plan) => plan.skippedItems.map(({ reason }) => reason);

describe('planTakeOff', () => {
  it('changes listed items and skips the others', () => {
    const plan = planTakeOff(ITEMS);

    expect(plan.itemIds).toEqual(['listed']);
    expect(getReasons(plan)).toEqual(['offShelf', 'returned', 'sold']);
  });
});

describe('planRelist', () => {
  it('changes off-shelf and returned items and skips the others', () => {
    const plan = planRelist(ITEMS);

    expect(plan.itemIds).toEqual(['offShelf', 'returned']);
    expect(getReasons(plan)).toEqual(['listed', 'sold']);
  });
});

describe('planRepricing', () => {
  it.each([
    [2_450_000, -5, 'SGD', 2_327_500],
    [897_500, -3, 'SGD', 870_600],
    [5000, 15, 'SGD', 5800],
    [1999, 2.5, 'SGD', 2000],
    [1001, -10, 'JPY', 901],
  ])('changes %d by %d%% in %s to the whole amount %d', (ownPrice, percent, currency, expected) => {
    const item = buildItem({ ownPrice });

    expect(planRepricing([item], percent, currency).updates).toEqual([
      { itemId: item.id, fields: { ownPrice: expected }, previousFields: { ownPrice } },
    ]);
  });

  it('totals only the items that it changes', () => {
    expect(planRepricing(ITEMS, -10, 'SGD')).toMatchObject({
      oldTotal: 300_000,
      newTotal: 270_000,
    });
  });

  it.each([
    [{ status: 'sold' }, -5, 'sold'],
    [{ ownPrice: 100 }, -60, 'priceTooLow'],
    [{ ownPrice: MAX_OWN_PRICE }, 1, 'priceTooHigh'],
    [{ ownPrice: 1000 }, -3, 'changeTooSmall'],
    [{ ownPrice: 1999 }, -1, 'changeTooSmall'],
  ])('skips %j at %d%% as %s', (overrides, percent, reason) => {
    const item = buildItem(overrides);

    expect(planRepricing([item], percent, 'SGD')).toMatchObject({
      updates: [],
      skippedItems: [{ item, reason }],
    });
  });
});
