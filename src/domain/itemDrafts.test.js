import {
  buildEditDraft,
  buildNewItemDraft,
  isDraftObsolete,
  listRefusalsOfNewItem,
} from './itemDrafts';
import { buildItem, buildItemFields, buildPhoto } from '../../dev/fakes/factories';

const inputFormat = { currency: 'SGD', decimalSeparator: '.' };

describe('buildNewItemDraft', () => {
  it('merges a refused create with the edits that were queued behind it', () => {
    const allRefusals = [
      { clientId: 'create', operation: { itemId: 'a', fields: buildItemFields() } },
      { clientId: 'update', operation: { itemId: 'a', fields: { ownPrice: 90_000 } } },
      { clientId: 'unrelated', operation: { itemId: 'b', fields: { brand: 'Honda' } } },
    ];
    const refusals = listRefusalsOfNewItem(allRefusals, 'create');

    expect(buildNewItemDraft({ itemId: 'c', refusals, inputFormat })).toMatchObject({
      refusalIds: ['create', 'update'],
      values: { brand: 'Mazda', ownPriceText: '900' },
    });
  });
});

describe('buildEditDraft', () => {
  it('reapplies only the car detail that the refused update changed', () => {
    const { carDetails } = buildItem();
    const item = buildItem({ carDetails: { ...carDetails, coeExpiry: '2036-08-14' } });
    const operation = {
      fields: { carDetails: { ...carDetails, mileageKm: 42_000 } },
      previousFields: { carDetails },
    };

    const { values } = buildEditDraft({ item, refusal: { operation }, inputFormat });

    expect(values).toMatchObject({ coeExpiry: '2036-08-14', mileageText: '42,000' });
  });

  it('keeps both the unsent photo and the photo that a colleague added', () => {
    const item = buildItem({ photos: [buildPhoto({ id: 'a' }), buildPhoto({ id: 'colleague' })] });
    const operation = {
      fields: { photoIds: ['a', 'unsent'] },
      previousFields: { photoIds: ['a'] },
    };

    const { values } = buildEditDraft({ item, refusal: { operation }, inputFormat });

    expect(values.photoIds).toEqual(['a', 'unsent', 'colleague']);
  });

  it('reapplies a stored draft to the item as it now is', () => {
    const draft = buildEditDraft({ item: buildItem(), inputFormat });
    const storedDraft = { ...draft, values: { ...draft.values, notes: 'New tyres' } };
    const item = buildItem({ ownPrice: 90_000 });

    const { values } = buildEditDraft({ item, storedDraft, inputFormat });

    expect(values).toMatchObject({ notes: 'New tyres', ownPriceText: '900' });
  });
});

describe('isDraftObsolete', () => {
  const state = {
    itemsById: new Map(['listed', 'sold'].map((status) => [status, { status }])),
    refusals: [{ clientId: 'pending' }],
    hasDownloaded: true,
  };

  it('keeps the edit of an item that has not been downloaded yet', () => {
    const draft = { itemId: 'unknown', refusalIds: [], loadedFields: {} };

    expect(isDraftObsolete(draft, { ...state, hasDownloaded: false })).toBe(false);
  });

  it.each([
    ['an unsaved new item', { itemId: 'unknown' }, false],
    ['a new item that was saved', { itemId: 'listed' }, true],
    ['an edit of a listed item', { itemId: 'listed', loadedFields: {} }, false],
    ['an edit of a sold item', { itemId: 'sold', loadedFields: {} }, true],
    ['an edit of a deleted item', { itemId: 'unknown', loadedFields: {} }, true],
    ['a review of a pending refusal', { itemId: 'unknown', refusalIds: ['pending'] }, false],
    ['a review of a discarded refusal', { itemId: 'unknown', refusalIds: ['discarded'] }, true],
  ])('judges the draft of %s', (_, overrides, expected) => {
    expect(isDraftObsolete({ refusalIds: [], loadedFields: null, ...overrides }, state)).toBe(
      expected,
    );
  });
});
