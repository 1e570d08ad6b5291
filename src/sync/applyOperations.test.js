import { applyOperations, getLastEventId } from './applyOperations';
import { buildItem, buildItemFields, buildPhoto, createId } from '../../dev/fakes/factories';

const UPDATED_AT = '2026-06-03T04:00:00.000Z';
const CONTEXT = { marginPct: 20, memberEmail: 'sales@dealer.example' };

const buildOperation = (type, payload) => ({
  clientId: createId(),
  updatedAt: UPDATED_AT,
  itemId: 'item-1',
  type,
  ...payload,
});
const buildUpdate = (fields) => buildOperation('updateItem', { fields });
const buildRelist = (previousEventId) => buildOperation('relistItem', { previousEventId });
const applyToItem = (item, ...operations) => applyOperations({ item }, operations, CONTEXT);

describe('createItem', () => {
  it('gives a listed item with every key of a server item', () => {
    const operation = buildOperation('createItem', {
      fields: buildItemFields({ photoIds: ['p'] }),
    });

    const item = applyOperations(undefined, [operation], CONTEXT);

    const event = { id: operation.clientId, from: null, to: 'listed', at: UPDATED_AT };
    expect(item).toEqual(
      buildItem({
        id: 'item-1',
        revision: 0,
        retailPrice: 12_000_000,
        createdAt: UPDATED_AT,
        photos: [buildPhoto({ id: 'p', blobKey: null })],
        statusEvents: [{ ...event, actor: 'merchant', memberEmail: CONTEXT.memberEmail }],
      }),
    );
  });

  it('keeps an earlier createdAt', () => {
    const fields = buildItemFields({ createdAt: '2026-01-01T04:00:00Z' });

    const item = applyOperations(undefined, [buildOperation('createItem', { fields })], CONTEXT);

    expect(item.createdAt).toBe('2026-01-01T04:00:00Z');
  });
});

describe('updateItem', () => {
  it('reprices a new ownPrice at the current margin', () => {
    expect(applyToItem(buildItem(), buildUpdate({ ownPrice: 1000 })).retailPrice).toBe(1200);
  });

  it('appends a price event', () => {
    const item = applyToItem(buildItem({ ownPrice: 2000 }), buildUpdate({ ownPrice: 1000 }));

    expect(item.priceEvents).toEqual([
      { from: 2000, to: 1000, at: UPDATED_AT, memberEmail: CONTEXT.memberEmail },
    ]);
  });

  it('keeps both prices when only the condition changes after a margin change', () => {
    const item = applyToItem(buildItem({ ownPrice: 897_500 }), buildUpdate({ condition: 'fair' }));

    expect(item).toMatchObject({ condition: 'fair', ownPrice: 897_500, retailPrice: 1_032_125 });
  });

  it('reorders, adds and removes photos and keeps their blob keys', () => {
    const photos = [buildPhoto(), buildPhoto()];

    const item = applyToItem(buildItem({ photos }), buildUpdate({ photoIds: [photos[1].id, 'p'] }));

    expect(item.photos).toEqual([photos[1], buildPhoto({ id: 'p', blobKey: null })]);
  });

  it('replaces the details when the category changes', () => {
    const item = applyToItem(buildItem({ category: 'car' }), buildUpdate({ category: 'bag' }));

    expect(item).toMatchObject({ carDetails: null, luxuryDetails: { boxContents: [] } });
  });
});

describe('takeOffItem', () => {
  it('marks a listed item as off shelf and pending', () => {
    const item = applyToItem(buildItem(), buildOperation('takeOffItem'));

    expect(item).toMatchObject({ status: 'offShelf', isTakeOffPending: true });
  });

  it.each(['offShelf', 'returned'])('leaves a %s item unchanged', (status) => {
    const item = buildItem({ status });

    expect(applyToItem(item, buildOperation('takeOffItem'))).toBe(item);
  });
});

describe('relistItem', () => {
  it.each([
    ['offShelf', 'listed'],
    ['returned', 'offShelf'],
    ['listed', 'listed'],
  ])('moves %s to %s', (status, expectedStatus) => {
    const item = buildItem({ status });

    expect(applyToItem(item, buildRelist(getLastEventId(item))).status).toBe(expectedStatus);
  });

  it('ends a pending take-off', () => {
    const takeOff = buildOperation('takeOffItem');

    const item = applyToItem(buildItem(), takeOff, buildRelist(takeOff.clientId));

    expect(item.status).toBe('listed');
    expect(item).not.toHaveProperty('isTakeOffPending');
  });

  it('is skipped if previousEventId is not the last event', () => {
    const item = buildItem({ status: 'offShelf' });

    expect(applyToItem(item, buildRelist(item.statusEvents[0].id))).toBe(item);
  });
});

it('hides an item with a queued delete', () => {
  expect(applyToItem(buildItem(), buildOperation('deleteItem'))).toBeNull();
});

it('hides a deleted item despite a queued update', () => {
  const tombstone = { id: 'item-1', revision: 2, deleted: true };

  expect(applyToItem(tombstone, buildUpdate({ ownPrice: 1000 }))).toBeNull();
});

it('gives no item for an update without a record', () => {
  expect(applyOperations(undefined, [buildUpdate({ ownPrice: 1000 })], CONTEXT)).toBeNull();
});

it.each([
  buildUpdate({ ownPrice: 1 }),
  buildOperation('takeOffItem'),
  buildOperation('deleteItem'),
])('skips $type on a sold item', (operation) => {
  const item = buildItem({ status: 'sold' });

  expect(applyToItem(item, operation)).toBe(item);
});

it('skips an operation that the record has answered', () => {
  const takeOff = buildOperation('takeOffItem');
  const record = { item: buildItem(), answeredClientIds: [takeOff.clientId] };

  expect(applyOperations(record, [takeOff], CONTEXT)).toBe(record.item);
});
