// Stored format 1, as docs/storage.md describes it.
import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const FORMAT = 1;
const KEY_PREFIX = 'officiating:';
export const ROOT_KEY = `${KEY_PREFIX}root`;
// At most 1.2 MB as UTF-8, under the 2 MB that Android can read back.
const PART_LENGTH = 400_000;

const count = v.pipe(v.number(), v.integer(), v.minValue(1));
const docSchema = v.object({ slot: v.picklist(['a', 'b']), parts: count, length: count });
export const rootSchema = v.object({
  format: v.literal(FORMAT),
  docs: v.record(v.picklist(COLLECTION_NAMES), docSchema),
});

export type Root = v.InferOutput<typeof rootSchema>;
export type Doc = v.InferOutput<typeof docSchema>;

export const partKey = (name: CollectionName, slot: Doc['slot'], part: number) =>
  `${KEY_PREFIX}${name}:${slot}:${part}`;

export const storedKeys = async (store: KeyValueStore) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

export function keysInUse(root: Root): Set<string> {
  const keys = new Set([ROOT_KEY]);
  for (const name of COLLECTION_NAMES) {
    const doc = root.docs[name];
    for (let part = 0; doc && part < doc.parts; part++) keys.add(partKey(name, doc.slot, part));
  }
  return keys;
}

export function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH - (splitsPair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
