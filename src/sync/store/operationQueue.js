const PREFIX = 'operations/';

/** The operations that the server has not answered, each under a key with its sequence number. */
export async function openOperationQueue(memberStorage, { storedKeys, onItemChange }) {
  const sequenceNumbers = storedKeys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => Number(key.slice(PREFIX.length)))
    .sort((first, second) => first - second);
  const keys = sequenceNumbers.map((sequenceNumber) => PREFIX + sequenceNumber);
  const storedOperations = await memberStorage.read(keys);

  let lastSequenceNumber = sequenceNumbers.at(-1) ?? 0;
  let entries;
  let operations;

  function setEntries(nextEntries) {
    entries = nextEntries;
    operations = entries.map(({ operation }) => operation);
  }

  const removeKeys = (removedEntries) => memberStorage.remove(removedEntries.map(({ key }) => key));

  async function append(newOperations) {
    if (newOperations.length === 0) return;
    const newEntries = newOperations.map((operation) => {
      lastSequenceNumber += 1;
      return { key: PREFIX + lastSequenceNumber, operation };
    });
    try {
      await memberStorage.writeImmutable(newEntries.map(({ key, operation }) => [key, operation]));
    } catch (error) {
      // On iOS some keys may have been written. An action reported as failed must not run later.
      await removeKeys(newEntries);
      throw error;
    }
    setEntries([...entries, ...newEntries]);
    newOperations.forEach(({ itemId }) => onItemChange(itemId));
  }

  async function remove(clientIds) {
    const removedIds = new Set(clientIds);
    const removedEntries = entries.filter(({ operation }) => removedIds.has(operation.clientId));
    if (removedEntries.length === 0) return;
    await removeKeys(removedEntries);
    setEntries(entries.filter(({ operation }) => !removedIds.has(operation.clientId)));
    removedEntries.forEach(({ operation }) => onItemChange(operation.itemId));
  }

  setEntries(
    keys
      .map((key, index) => ({ key, operation: storedOperations[index] }))
      .filter(({ operation }) => operation !== null),
  );

  return { getOperations: () => operations, append, remove };
}
