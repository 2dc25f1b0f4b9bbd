import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import { reasonFor, Refusal } from '@/domain/refusal';
import { isDoc, keysOf, partsOf, type PageRef, type Root, type Source } from './format';
import { docEntries } from './format1';
import type { ReadableStore } from './keyValueStore';
import { forEachCollection, type Layout, type Page } from './layout';
import { applyPatch, patchSchema, type Entry } from './patch';

export const UNREADABLE = 'The device’s storage could not be read.';

export function parseStored(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(`The ${what} data is garbled.`);
  }
}

async function readJson(store: ReadableStore, name: CollectionName, source: Source) {
  const parts = await Promise.all(keysOf(name, source).map((key) => store.getItem(key)));
  if (parts.includes(null)) throw new Refusal(`A part of the ${name} data is missing.`);
  // Hermes copies even a lone part to join it.
  const text = (parts.length === 1 && parts[0]) || parts.join('');
  if (text.length !== (isDoc(source) ? source.length : source[1])) {
    throw new Refusal(`The ${name} data has the wrong length.`);
  }
  return parseStored(text, name);
}

const isEntryList = (value: unknown): value is Entry[] => Array.isArray(value) && !value.includes(null);

async function readPage(store: ReadableStore, name: CollectionName, ref: PageRef): Promise<Page> {
  const { base: source, patch } = partsOf(ref);
  const content = await readJson(store, name, source);
  const entries = isDoc(source) ? docEntries(name, content) : content;
  const steps = patch ? await readJson(store, name, patch) : [];
  if (!isEntryList(entries) || !v.is(patchSchema, steps)) throw new Refusal(`The ${name} data is garbled.`);
  return { ref, base: { source, entries }, entries: patch ? applyPatch(entries, steps) : entries };
}

export interface Fault {
  name: CollectionName;
  reason: string;
}

/** Every page that can be read, and a fault for each that cannot. The entries are not checked yet. */
export async function readPages(
  store: ReadableStore,
  root: Root,
): Promise<{ layout: Layout; faults: Fault[] }> {
  const layout = forEachCollection((): Page[] => []);
  const faults: Fault[] = [];
  const reads = COLLECTION_NAMES.map((name) =>
    Promise.all(
      (root.pages[name] ?? []).map((ref) =>
        readPage(store, name, ref).catch((error: unknown) => ({
          name,
          reason: reasonFor(error, UNREADABLE),
        })),
      ),
    ).then((results) => {
      for (const result of results) {
        if ('entries' in result) layout[name].push(result);
        else faults.push(result);
      }
    }),
  );
  await Promise.all(reads);
  return { layout, faults };
}
