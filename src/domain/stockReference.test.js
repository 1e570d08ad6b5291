import { findItemByReference, indexHeldItemsByReference } from './stockReference';

const ITEMS = [
  { id: 'listed', status: 'listed', stockReference: 'SJK 1234 A' },
  { id: 'offShelf', status: 'offShelf', stockReference: 'B-204' },
  { id: 'sold', status: 'sold', stockReference: 'SMA 88 Z' },
  { id: 'edited', status: 'listed', stockReference: 'SKL 7 C' },
  { id: 'punctuation', status: 'listed', stockReference: '-' },
];

describe('findItemByReference', () => {
  it.each([
    ['sjk1234a', 'listed'],
    ['b 204', 'offShelf'],
    ['SMA 88 Z', undefined],
    ['SKL 7 C', undefined],
    ['SJK 1234', undefined],
    ['', undefined],
  ])('resolves %j to the item %s', (stockReference, expectedId) => {
    const itemsByReference = indexHeldItemsByReference(ITEMS, 'edited');

    expect(findItemByReference(itemsByReference, stockReference)?.id).toBe(expectedId);
  });
});
