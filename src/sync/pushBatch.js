const MAX_OPERATION_COUNT = 100;

// The server accepts 1 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8, and the remainder
// covers the envelope and the separators.
const MAX_JSON_LENGTH = 333_000;

/** Throws if no push could carry `operation`, which would then block the queue. */
export function assertFitsInBatch(operation) {
  const { length } = JSON.stringify(operation);
  if (length > MAX_JSON_LENGTH) {
    throw new RangeError(`Operation JSON length must be at most ${MAX_JSON_LENGTH}, got ${length}`);
  }
}

function groupByItem(operations) {
  const operationsByItemId = new Map(operations.map(({ itemId }) => [itemId, []]));
  operations.forEach((operation) => operationsByItemId.get(operation.itemId).push(operation));
  return [...operationsByItemId.values()];
}

function sliceToLimits(operations, maxCount) {
  let totalLength = 0;
  return operations.slice(0, maxCount).filter((operation) => {
    totalLength += JSON.stringify(operation).length;
    return totalLength <= MAX_JSON_LENGTH;
  });
}

/**
 * Returns the operations of the next push. A push is one transaction, so the operations of an item
 * go together: a relist sent without the take-off that follows it would put the item on sale.
 */
export function selectBatch(queuedOperations, maxCount = MAX_OPERATION_COUNT) {
  const operations = groupByItem(queuedOperations).flat();
  const batch = sliceToLimits(operations, maxCount);
  const splitItemId = operations[batch.length]?.itemId;
  const wholeItemBatch = batch.filter(({ itemId }) => itemId !== splitItemId);
  return wholeItemBatch.length > 0 ? wholeItemBatch : batch;
}
