/** A small set of JSON values, each under the key `<name>/<id>`, read as an immutable object. */
export async function openCollection(memberStorage, { name, storedKeys }) {
  const prefix = `${name}/`;
  const keys = storedKeys.filter((key) => key.startsWith(prefix));
  const storedValues = await memberStorage.read(keys);

  let valuesById = Object.fromEntries(
    keys
      .map((key, index) => [key.slice(prefix.length), storedValues[index]])
      .filter(([, value]) => value !== null),
  );

  async function set(id, value) {
    await memberStorage.write(prefix + id, value);
    valuesById = { ...valuesById, [id]: value };
  }

  async function remove(ids) {
    const storedIds = ids.filter((id) => id in valuesById);
    if (storedIds.length === 0) return;
    await memberStorage.remove(storedIds.map((id) => prefix + id));
    valuesById = { ...valuesById };
    storedIds.forEach((id) => delete valuesById[id]);
  }

  return { getAll: () => valuesById, set, remove };
}
