import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const store = createStore('lotbook-storage', 'values');

/** AsyncStorage's interface on IndexedDB. Its own web build uses localStorage, which holds 5 MB. */
export const previewStorage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys(store),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (removedKeys) => delMany(removedKeys, store),
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
