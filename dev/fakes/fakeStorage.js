import { Buffer } from 'node:buffer';

const ANDROID_DEFAULT_CAPACITY_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1024;

const getByteLength = (value = '') => Buffer.byteLength(value);

function assertNotEmpty(methodName, array) {
  if (array.length === 0) throw new Error(`${methodName} requires a non-empty array`);
}

/**
 * AsyncStorage in memory, with the worst behaviour of each platform. Android: a total capacity, and
 * no read of a value above 2 MB. iOS: multiSet and multiRemove go key by key, and a value that
 * shrinks to 1,024 characters is deleted before it is written.
 */
export function createFakeStorage({ capacityBytes = ANDROID_DEFAULT_CAPACITY_BYTES } = {}) {
  const values = new Map();
  const stats = { storedBytes: 0, writtenBytes: 0 };
  let remainingWriteCount = Infinity;
  let isDiskFull = false;

  function readValue(key) {
    const value = values.get(key) ?? null;
    // The length check keeps the byte count out of benchmarks.
    const mayBeTooBig = value?.length > ANDROID_MAX_READABLE_BYTES / 3;
    if (mayBeTooBig && getByteLength(value) > ANDROID_MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  function beginWrite(key) {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) throw new Error(`Process killed before the write of ${key}`);
  }

  function removeValue(key) {
    beginWrite(key);
    stats.storedBytes -= getByteLength(values.get(key));
    values.delete(key);
  }

  function writeValue(key, value) {
    if (typeof value !== 'string') throw new TypeError(`Value of ${key} must be a string`);
    const byteLength = getByteLength(value);
    const storedBytes = stats.storedBytes + byteLength - getByteLength(values.get(key));
    if (isDiskFull || storedBytes > capacityBytes) throw new Error('database or disk is full');
    if (values.get(key)?.length > IOS_MAX_INLINE_LENGTH && value.length <= IOS_MAX_INLINE_LENGTH) {
      removeValue(key);
    }
    beginWrite(key);
    values.set(key, value);
    stats.storedBytes = storedBytes;
    stats.writtenBytes += byteLength;
  }

  return {
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(entries) {
      assertNotEmpty('multiSet', entries);
      entries.forEach(([key, value]) => writeValue(key, value));
    },
    async multiRemove(keys) {
      assertNotEmpty('multiRemove', keys);
      keys.forEach(removeValue);
    },

    // Test controls.
    values,
    getStats: () => ({ ...stats }),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    /** Lets `writeCount` more keys be written or removed, then fails every write until revived. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    isKilled: () => remainingWriteCount < 0,
    revive() {
      remainingWriteCount = Infinity;
    },
  };
}
