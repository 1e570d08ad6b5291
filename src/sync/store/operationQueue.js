const PREFIX = 'operations/';

const isReadable = ({ operation }) => typeof operation?.clientId === 'string';

/**
 * The operations that the server has not answered, each under a key with its sequence number. An
 * unreadable one keeps its key until `removeUnreadable`, so every launch tries to read it again.
 */
export async function openOperationQueue(memberStorage, { storedKeys, onItemChange }) {
  const sequenceNumbers = storedKeys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => Number(key.slice(PREFIX.length)))
    .sort((first, second) => first - second);
  const keys = sequenceNumbers.map((sequenceNumber) => PREFIX + sequenceNumber);
  const storedOperations = await memberStorage.read(keys);
  const storedEntries = keys.map((key, index) => ({ key, operation: storedOperations[index] }));

  let unreadableEntries = storedEntries.filter((entry) => !isReadable(entry));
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

  async function removeUnreadable() {
    await removeKeys(unreadableEntries);
    unreadableEntries = [];
  }

  setEntries(storedEntries.filter(isReadable));

  return {
    getOperations: () => operations,
    getUnreadableCount: () => unreadableEntries.length,
    append,
    remove,
    removeUnreadable,
  };
}
