/** Lets a test compare two lists of items without regard to their order. */
export function indexItemsById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}
