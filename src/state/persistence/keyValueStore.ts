/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type ReadableStore = Pick<KeyValueStore, 'getItem' | 'getAllKeys'>;

export const KEY_PREFIX = 'officiating:';
export const ROOT_KEY = `${KEY_PREFIX}root`;

export const storedKeys = async (store: ReadableStore) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
