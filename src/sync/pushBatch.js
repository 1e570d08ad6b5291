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

/** Returns the leading operations that fit in one push. */
export function selectBatch(operations) {
  let totalLength = 0;
  return operations.slice(0, MAX_OPERATION_COUNT).filter((operation) => {
    totalLength += JSON.stringify(operation).length;
    return totalLength <= MAX_JSON_LENGTH;
  });
}
