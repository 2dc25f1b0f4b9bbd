import type { Entries } from './storedFormat';

/** The in-memory stand-in for AsyncStorage. */
export function memoryStore(initial: Entries = {}) {
  const store = {
    entries: { ...initial },
    getItem: async (key: string) => store.entries[key] ?? null,
    setItem: async (key: string, value: string) => void (store.entries[key] = value),
    removeItem: async (key: string) => void delete store.entries[key],
    getAllKeys: async () => Object.keys(store.entries),
  };
  return store;
}
