import type { Entries } from './storedFormat';

export const lengthOf = (entries: Entries) =>
  Object.entries(entries).reduce((total, [key, text]) => total + key.length + text.length, 0);

/** The in-memory stand-in for AsyncStorage. With a `capacity` it fills up, as a browser's storage does. */
export function memoryStore(initial: Entries = {}, capacity?: number) {
  const store = {
    entries: { ...initial },
    /** Characters written so far. */
    written: 0,
    getItem: async (key: string) => store.entries[key] ?? null,
    async setItem(key: string, text: string) {
      if (capacity && lengthOf({ ...store.entries, [key]: text }) > capacity)
        throw new Error('Quota exceeded');
      store.entries[key] = text;
      store.written += text.length;
    },
    removeItem: async (key: string) => void delete store.entries[key],
    getAllKeys: async () => Object.keys(store.entries),
  };
  return store;
}
