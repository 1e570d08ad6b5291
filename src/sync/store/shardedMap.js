// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a shard stays under 1 MB.
const MAX_SHARD_LENGTH = 330_000;

/**
 * A map stored as arrays of [id, value] entries under the keys `<name>/0`, `<name>/1` and so on.
 * A new id is appended to the last shard, so a download writes each shard about once and a change
 * rewrites one shard. Memory is updated after each write, so it equals the disk after a failure.
 */
export function createShardedMap(memberStorage, { name, shardCapacity }) {
  const values = new Map();
  const shards = [];
  // Only a write needs it, so it is not built at start-up.
  let shardIndexById = null;
  const getShardKey = (shardIndex) => `${name}/${shardIndex}`;

  function indexShard(entries, shardIndex) {
    entries.forEach(([id]) => shardIndexById.set(id, shardIndex));
  }

  function setShard(shardIndex, entries) {
    shards[shardIndex] = entries;
    // Indexed access: destructuring allocates an iterator for each entry, which slows start-up.
    entries.forEach((entry) => values.set(entry[0], entry[1]));
  }

  /** Rejects if a shard is unreadable, or if fewer than `minShardCount` are in `storedKeys`. */
  async function load(storedKeys, minShardCount) {
    const storedCount = storedKeys.filter((key) => key.startsWith(`${name}/`)).length;
    const length = Math.max(storedCount, minShardCount);
    const keys = Array.from({ length }, (_, shardIndex) => getShardKey(shardIndex));
    (await memberStorage.read(keys)).forEach((entries, shardIndex) => {
      if (!Array.isArray(entries)) throw new Error(`Shard ${keys[shardIndex]} is unreadable`);
      setShard(shardIndex, entries);
    });
  }

  async function writeShard(shardIndex, entries) {
    const text = JSON.stringify(entries);
    if (text.length > MAX_SHARD_LENGTH && entries.length > 1) {
      await splitShard(shardIndex, entries);
      return;
    }
    await memberStorage.writeText(getShardKey(shardIndex), text);
    setShard(shardIndex, entries);
    indexShard(entries, shardIndex);
  }

  async function splitShard(shardIndex, entries) {
    const middle = Math.floor(entries.length / 2);
    const isStored = shardIndex < shards.length;
    // Copy before removing. A kill in between leaves ids in two shards, and the later shard wins.
    await writeShard(shards.length, entries.slice(middle));
    await writeShard(isStored ? shardIndex : shards.length, entries.slice(0, middle));
  }

  function getShardEntries(shardIndex) {
    return (shards[shardIndex] ?? []).filter(([id]) => shardIndexById.get(id) === shardIndex);
  }

  async function replaceEntries(entries) {
    const replacements = new Map(entries);
    for (const shardIndex of new Set(entries.map(([id]) => shardIndexById.get(id)))) {
      await writeShard(
        shardIndex,
        getShardEntries(shardIndex).map(([id, value]) => [id, replacements.get(id) ?? value]),
      );
    }
  }

  async function appendEntries(entries) {
    const remainingEntries = [...entries];
    while (remainingEntries.length > 0) {
      const lastIndex = shards.length - 1;
      const shardIndex = shards[lastIndex]?.length < shardCapacity ? lastIndex : shards.length;
      const storedEntries = getShardEntries(shardIndex);
      const addedEntries = remainingEntries.splice(0, shardCapacity - storedEntries.length);
      await writeShard(shardIndex, [...storedEntries, ...addedEntries]);
    }
  }

  async function setEntries(entries) {
    if (entries.length > 0 && !shardIndexById) {
      shardIndexById = new Map();
      shards.forEach(indexShard);
    }
    await replaceEntries(entries.filter(([id]) => values.has(id)));
    await appendEntries(entries.filter(([id]) => !values.has(id)));
  }

  const listKeys = () => shards.map((_, shardIndex) => getShardKey(shardIndex));

  return { values, load, setEntries, listKeys };
}
