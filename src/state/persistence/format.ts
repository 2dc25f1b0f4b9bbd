// Stored format 2, as docs/storage.md describes it.
import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import { docKeys, docSchema, type Doc } from './format1';
import { KEY_PREFIX } from './keyValueStore';

export const FORMAT = 2;
export const PAGE_LENGTH = 32_000;
// At most 1.2 MB as UTF-8, under the 2 MB that Android can read back. Only a freak record needs two parts.
const PART_LENGTH = 400_000;

/** Room held back, so that a full store can still record a deletion. */
export const RESERVE_KEY = `${KEY_PREFIX}reserve`;
export const RESERVE_LENGTH = 2 * PAGE_LENGTH;

const count = v.pipe(v.number(), v.integer(), v.minValue(1));
const textSchema = v.tuple([count, count]);
const sourceSchema = v.union([textSchema, docSchema]);
const pageSchema = v.union([v.object({ base: sourceSchema, patch: textSchema }), sourceSchema]);

export const rootSchema = v.object({
  format: v.literal(FORMAT),
  pages: v.record(v.picklist(COLLECTION_NAMES), v.array(pageSchema)),
});

export type Root = v.InferOutput<typeof rootSchema>;
export type PageRef = v.InferOutput<typeof pageSchema>;
/** A stored text: its number, which is never used twice, and its length. */
export type TextRef = v.InferOutput<typeof textSchema>;
/** A collection that has not moved yet is still its format 1 doc. */
export type Source = TextRef | Doc;

export const isDoc = (source: Source): source is Doc => !Array.isArray(source);

export const partsOf = (ref: PageRef): { base: Source; patch?: TextRef } =>
  'patch' in ref ? ref : { base: ref };

export function keysOf(name: CollectionName, source: Source): string[] {
  if (isDoc(source)) return docKeys(name, source);
  const [number, length] = source;
  const first = `${KEY_PREFIX}${name}:${number}`;
  const keys = [first];
  while (keys.length * PART_LENGTH < length) keys.push(`${first}:${keys.length}`);
  return keys;
}

/** The number of the text that a key holds; NaN for any other key. */
export const textNumberOf = (key: string) => Number(key.split(':')[2]);

/** A long text has its surrogates escaped first, so that no cut can split a pair. */
export function splitIntoParts(json: string): string[] {
  if (json.length <= PART_LENGTH) return [json];
  const text = json.replace(/[\ud800-\udfff]/g, (half) => `\\u${half.charCodeAt(0).toString(16)}`);
  return Array.from({ length: Math.ceil(text.length / PART_LENGTH) }, (_, part) =>
    text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
  );
}
