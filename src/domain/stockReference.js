import { isHeld } from './itemStatus';
import { compactSearchText } from './searchText';

/** Indexes the held items other than `excludedItemId`, for `findItemByReference`. */
export function indexHeldItemsByReference(items, excludedItemId) {
  return new Map(
    items
      .filter((item) => item.stockReference && item.id !== excludedItemId && isHeld(item))
      .map((item) => [compactSearchText(item.stockReference), item]),
  );
}

/** Case, spaces and punctuation are ignored: "sjk1234a" finds "SJK 1234 A". */
export function findItemByReference(itemsByReference, stockReference) {
  const key = compactSearchText(stockReference);
  return key === '' ? undefined : itemsByReference.get(key);
}
