import * as v from 'valibot';
import { differingStretch } from './changes/lists';
import {
  COLLECTION_NAMES,
  ENTRY_SCHEMAS,
  LIST_NAMES,
  type CollectionName,
  type ListName,
  type Records,
} from './records';
import { Refusal } from './refusal';

const FIRST_FAULT = { abortEarly: true };

export const isList = (name: CollectionName): name is ListName =>
  name !== 'settings' && name !== 'entitlement';

export const isValidEntry = (name: CollectionName, entry: unknown) => v.is(ENTRY_SCHEMAS[name], entry);

/** Refuses with what is wrong. `index` is where the entry stands in a stored list. */
export function checkEntry(name: CollectionName, entry: unknown, index?: number) {
  const { issues } = v.safeParse(ENTRY_SCHEMAS[name], entry, FIRST_FAULT);
  if (!issues) return;
  const which = index === undefined ? `The ${name} data` : `Entry ${index + 1} of ${name}`;
  throw new Refusal(`${which} has a missing or invalid ${String(issues[0].path?.[0].key ?? 'value')}.`);
}

// Money on a missing game would drop out of every total unseen.
export const OWNERS = [
  { list: 'payments', key: 'gameId', owners: 'games', owner: 'game' },
  { list: 'adjustments', key: 'gameId', owners: 'games', owner: 'game' },
  { list: 'adjustments', key: 'paymentId', owners: 'payments', owner: 'payment' },
  { list: 'reviews', key: 'gameId', owners: 'games', owner: 'game' },
] as const;

export type Owned = Partial<Record<(typeof OWNERS)[number]['key'], string | null>>;

const knownIds = new WeakMap<object, Set<string>>();

export function idsOf(list: { id: string }[]): Set<string> {
  const ids = knownIds.get(list) ?? new Set(list.map(({ id }) => id));
  knownIds.set(list, ids);
  return ids;
}

export const lacksOwner = (ownerId: string | null | undefined, ids: Set<string>) =>
  typeof ownerId === 'string' && !ids.has(ownerId);

/** Hands the old list's set of ids on to the new list, and gives what differs between the two. */
function carryIds(before: { id: string }[], after: { id: string }[]) {
  const stretch = differingStretch(before, after);
  const ids = idsOf(before);
  knownIds.delete(before);
  for (const { id } of stretch.before) ids.delete(id);
  for (const { id } of stretch.after) ids.add(id);
  knownIds.set(after, ids);
  return { ids, entries: stretch.after, lostAny: stretch.before.some(({ id }) => !ids.has(id)) };
}

/** Checks that ids are unique and that nothing has lost its owner. What is shared with `checked` is skipped. */
export function checkLinks(records: Records, checked?: Records) {
  const changes = new Map(LIST_NAMES.map((name) => [name, carryIds(checked?.[name] ?? [], records[name])]));
  for (const [name, { ids }] of changes) {
    if (ids.size < records[name].length) throw new Refusal(`Two entries of ${name} share one id.`);
  }
  for (const { list, key, owners, owner } of OWNERS) {
    const ids = idsOf(records[owners]);
    const isOrphan = (entry: object) => lacksOwner((entry as Owned)[key], ids);
    const suspects = changes.get(owners)?.lostAny ? records[list] : changes.get(list)?.entries;
    if (!suspects?.some(isOrphan)) continue;
    const index = records[list].findIndex(isOrphan);
    throw new Refusal(`Entry ${index + 1} of ${list} belongs to a ${owner} that is missing.`);
  }
}

export type Unchecked = Partial<Record<CollectionName, unknown>>;

/** Pauses after each entry, so that a caller can let taps through. */
export function* checkStepByStep(candidate: Unchecked) {
  for (const name of COLLECTION_NAMES) {
    const collection = candidate[name];
    if (!isList(name)) {
      if (name === 'entitlement' || collection !== null) checkEntry(name, collection);
    } else if (Array.isArray(collection)) {
      for (let index = 0; index < collection.length; index++)
        yield checkEntry(name, collection[index], index);
    } else throw new Refusal(`The ${name} data is missing or invalid.`);
  }
  checkLinks(candidate as Records);
}

/** Returns the candidate as records, or refuses with the first thing wrong with it. */
export function checkRecords(candidate: Unchecked): Records {
  Array.from(checkStepByStep(candidate));
  return candidate as Records;
}
