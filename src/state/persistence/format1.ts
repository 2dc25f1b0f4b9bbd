// Stored format 1, which is only ever read. Frozen: the fixtures pin it.
import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';
import { upgradeFromVersion1 } from '@/domain/upgrade';
import { KEY_PREFIX } from './keyValueStore';

const count = v.pipe(v.number(), v.integer(), v.minValue(1));

/** A whole collection as one JSON text, cut into parts. */
export const docSchema = v.object({ slot: v.picklist(['a', 'b']), parts: count, length: count });
export type Doc = v.InferOutput<typeof docSchema>;

export const format1RootSchema = v.object({
  format: v.literal(1),
  docs: v.record(v.picklist(COLLECTION_NAMES), docSchema),
});

export const docKeys = (name: CollectionName, { slot, parts }: Pick<Doc, 'slot' | 'parts'>) =>
  Array.from({ length: parts }, (_, part) => `${KEY_PREFIX}${name}:${slot}:${part}`);

/** A doc's content as a list of version 2 entries. */
export function docEntries(name: CollectionName, content: unknown): unknown {
  if (name === 'settings' || name === 'entitlement') return content === null ? [] : [content];
  return upgradeFromVersion1({ [name]: content })[name];
}
