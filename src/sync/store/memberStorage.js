const FORMAT_KEY = 'format';
const FORMAT_VERSION = 1;

// multiGet is quadratic in its key count, and Android builds its whole result in memory.
const READ_BATCH_SIZE = 25;

// iOS moves a value that shrinks to 1,024 characters from its file into a manifest, and a kill
// during that move loses it. Trailing spaces keep a value above the threshold and are valid JSON.
const MIN_REWRITABLE_LENGTH = 1025;

/** The store was written by a later release of the app. */
export class UnsupportedFormatError extends Error {
  constructor(formatVersion) {
    super(`Store format version must be at most ${FORMAT_VERSION}, got ${formatVersion}`);
    this.name = 'UnsupportedFormatError';
  }
}

function parseValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Opens one member's namespace in `storage`. Keys are relative to it, and values are JSON. */
export async function openMemberStorage(storage, memberId) {
  const namespace = `stock/${memberId}/`;
  const getStorageKey = (key) => namespace + key;

  async function listKeys() {
    const storageKeys = await storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(namespace))
      .map((storageKey) => storageKey.slice(namespace.length));
  }

  /** Resolves to the values in the order of `keys`, with null for a missing or corrupt one. */
  async function read(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const storageKeys = keys.slice(start, start + READ_BATCH_SIZE).map(getStorageKey);
      const textByKey = new Map(await storage.multiGet(storageKeys));
      values.push(...storageKeys.map((storageKey) => parseValue(textByKey.get(storageKey))));
    }
    return values;
  }

  const writeText = (key, text) =>
    storage.setItem(getStorageKey(key), text.padEnd(MIN_REWRITABLE_LENGTH));

  const write = (key, value) => writeText(key, JSON.stringify(value));

  /** Writes [key, value] entries that are never rewritten. Not atomic on iOS. */
  async function writeImmutable(entries) {
    // multiSet and multiRemove throw on an empty array.
    if (entries.length === 0) return;
    await storage.multiSet(
      entries.map(([key, value]) => [getStorageKey(key), JSON.stringify(value)]),
    );
  }

  async function remove(keys) {
    if (keys.length > 0) await storage.multiRemove(keys.map(getStorageKey));
  }

  async function clear() {
    // Remove the version last, so that a kill leaves no data of an unknown format.
    await remove((await listKeys()).filter((key) => key !== FORMAT_KEY));
    await remove([FORMAT_KEY]);
  }

  const [formatVersion] = await read([FORMAT_KEY]);
  if (formatVersion > FORMAT_VERSION) throw new UnsupportedFormatError(formatVersion);
  if (formatVersion === null) await writeImmutable([[FORMAT_KEY, FORMAT_VERSION]]);

  return { listKeys, read, write, writeText, writeImmutable, remove, clear };
}
