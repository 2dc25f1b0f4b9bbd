import * as v from 'valibot';
import { checkRecords } from '@/domain/checkRecords';
import {
  COLLECTION_NAMES,
  entitlementSchema,
  NO_RECORDS,
  type CollectionName,
  type Entitlement,
  type Records,
} from '@/domain/records';
import { reasonFor, Refusal } from '@/domain/refusal';
import { FORMAT, partKey, ROOT_KEY, rootSchema, storedKeys, type KeyValueStore, type Root } from './format';

export interface Trouble {
  kind: 'damaged' | 'newer' | 'vanished';
  reason: string;
}

/** `root` is null when storage has none that can be read. Loading never writes. */
export type Loaded = { root: Root | null; records: Records; trouble?: Trouble };

class NewerFormat extends Refusal {}

function parseStored(text: string, what: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(`The ${what} data is garbled.`);
  }
}

async function readRoot(store: KeyValueStore): Promise<Root | null> {
  const text = await store.getItem(ROOT_KEY);
  if (text === null) {
    const leftOver = (await storedKeys(store)).some((key) => !/:(settings|entitlement):/.test(key));
    if (leftOver) throw new Refusal('Records are stored, but their index is missing.');
    return null;
  }
  const root = parseStored(text, 'index');
  if (v.is(v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) }), root)) {
    throw new NewerFormat('They were saved by a newer version of the app.');
  }
  if (!v.is(rootSchema, root)) throw new Refusal('The index data is invalid.');
  return root;
}

async function readCollection(
  store: KeyValueStore,
  root: Root | null,
  name: CollectionName,
): Promise<unknown> {
  const doc = root?.docs[name];
  if (!doc) return NO_RECORDS[name];
  let text = '';
  for (let part = 0; part < doc.parts; part++) {
    const piece = await store.getItem(partKey(name, doc.slot, part));
    if (piece === null) throw new Refusal(`A part of the ${name} data is missing.`);
    text += piece;
  }
  if (text.length !== doc.length) throw new Refusal(`The ${name} data has the wrong length.`);
  return parseStored(text, name);
}

// Damage elsewhere should not cost the official a subscription.
async function salvageEntitlement(store: KeyValueStore, root: Root | null): Promise<Entitlement> {
  const stored = await readCollection(store, root, 'entitlement').catch(() => null);
  return v.is(entitlementSchema, stored) ? stored : NO_RECORDS.entitlement;
}

export async function loadRecords(store: KeyValueStore): Promise<Loaded> {
  let root: Root | null = null;
  try {
    root = await readRoot(store);
    const collections = await Promise.all(
      COLLECTION_NAMES.map(async (name) => [name, await readCollection(store, root, name)]),
    );
    return { root, records: checkRecords(Object.fromEntries(collections)) };
  } catch (error) {
    return {
      root,
      records: { ...NO_RECORDS, entitlement: await salvageEntitlement(store, root) },
      trouble: {
        kind: error instanceof NewerFormat ? 'newer' : 'damaged',
        reason: reasonFor(error, 'The device’s storage could not be read.'),
      },
    };
  }
}

/** Whatever can still be read, key by key, for someone to repair by hand. */
export async function rawDump(store: KeyValueStore): Promise<string> {
  const keys = await storedKeys(store);
  const entries = await Promise.all(
    keys.map(async (key) => [key, await store.getItem(key).catch(() => null)]),
  );
  return JSON.stringify(Object.fromEntries(entries), null, 1);
}
