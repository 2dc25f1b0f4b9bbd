// The stored texts as one file, whatever state they are in.
import * as v from 'valibot';
import { holdsRecords } from '@/domain/records';
import type { Salvage } from '@/domain/salvage';
import { Refusal } from '@/domain/refusal';
import { RESERVE_KEY } from './format';
import { KEY_PREFIX, storedKeys, type ReadableStore } from './keyValueStore';
import { checkLoaded, loadRecords } from './load';
import { parseStored } from './readPages';

export async function rawDataText(store: ReadableStore): Promise<string> {
  const keys = (await storedKeys(store)).filter((key) => key !== RESERVE_KEY);
  const entries = await Promise.all(
    keys.map(async (key) => [key, await store.getItem(key).catch(() => null)]),
  );
  return JSON.stringify(Object.fromEntries(entries), null, 1);
}

export const isRawData = (text: string) => new RegExp(`^\\s*\\{\\s*"${KEY_PREFIX}`).test(text);

const rawDataSchema = v.record(v.string(), v.nullable(v.string()));

/** What can be read in a raw-data file. */
export async function readRawData(text: string): Promise<Salvage> {
  const entries = parseStored(text.trim(), 'raw');
  if (!v.is(rawDataSchema, entries)) throw new Refusal('The raw data is garbled.');
  const store = {
    getItem: async (key: string) => entries[key] ?? null,
    getAllKeys: async () => Object.keys(entries),
  };
  const { records, losses, trouble } = await checkLoaded(await loadRecords(store));
  if (trouble?.kind === 'newer') {
    throw new Refusal('This file comes from a newer version of the app. Update the app, then restore it.');
  }
  if (!records.settings || !holdsRecords(records))
    throw new Refusal('This file holds no record that can be read.');
  return { records, losses };
}
