import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { sumOf } from '@/domain/sums';
import { FORMAT, RESERVE_KEY, rootSchema, textNumberOf, type PageRef, type Root } from './format';
import { format1RootSchema } from './format1';
import { KEY_PREFIX, ROOT_KEY, storedKeys, type ReadableStore } from './keyValueStore';
import { parseStored } from './readPages';

export class NewerFormat extends Refusal {}

const newerRoot = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });

/** A format 1 root reads as one whose collections have all still to move. */
export async function readRoot(store: ReadableStore): Promise<Root> {
  const text = await store.getItem(ROOT_KEY);
  if (text === null) {
    if ((await storedKeys(store)).some((key) => key !== RESERVE_KEY)) {
      throw new Refusal('Records are stored, but their index is missing.');
    }
    return { format: FORMAT, pages: {} };
  }
  const root = parseStored(text, 'index');
  if (v.is(rootSchema, root)) return root;
  if (v.is(newerRoot, root)) throw new NewerFormat('They were saved by a newer version of the app.');
  if (!v.is(format1RootSchema, root)) throw new Refusal('The index data is invalid.');
  return {
    format: FORMAT,
    pages: Object.fromEntries(Object.entries(root.docs).map(([name, doc]) => [name, [doc]])),
  };
}

async function pagesFound(store: ReadableStore, keys: string[], name: CollectionName): Promise<PageRef[]> {
  const lengthOf = async (group: string[]) =>
    sumOf(
      await Promise.all(group.map((key) => store.getItem(key).catch(() => null))),
      (text) => text?.length ?? 0,
    );
  const under = (stem: string) => keys.filter((key) => `${key}:`.startsWith(`${KEY_PREFIX}${name}:${stem}`));

  const refs: PageRef[] = [];
  for (const slot of ['a', 'b'] as const) {
    const parts = under(`${slot}:`);
    if (parts.length > 0) refs.push({ slot, parts: parts.length, length: await lengthOf(parts) });
  }
  const numbers = [...new Set(under('').map(textNumberOf).filter(Boolean))].sort((a, b) => a - b);
  for (const number of numbers) refs.push([number, await lengthOf(under(`${number}:`))]);
  return refs;
}

/** A root made from the keys themselves, oldest text first, for when the real one is lost. */
export async function rebuildRoot(store: ReadableStore): Promise<Root> {
  const keys = await storedKeys(store).catch(() => []);
  const pages: Root['pages'] = {};
  for (const name of COLLECTION_NAMES) pages[name] = await pagesFound(store, keys, name);
  return { format: FORMAT, pages };
}
