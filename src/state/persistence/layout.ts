// Which page holds which record.
import chunk from 'lodash/chunk';
import { isList } from '@/domain/checkRecords';
import { COLLECTION_NAMES, NO_RECORDS, type CollectionName, type Records } from '@/domain/records';
import { PAGE_LENGTH, type PageRef, type Source } from './format';
import type { Entry } from './patch';

export interface Page {
  entries: Entry[];
  /** Where storage holds exactly these entries; unset until they are written. */
  ref?: PageRef;
  /** The stored text that these entries began as. */
  base?: { source: Source; entries: Entry[] };
}

export type Layout = Record<CollectionName, Page[]>;

export const forEachCollection = <Value>(valueOf: (name: CollectionName) => Value) =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, valueOf(name)])) as Record<CollectionName, Value>;

export const EMPTY_LAYOUT: Layout = forEachCollection(() => []);

export const entriesIn = (pages: Page[]) => ([] as Entry[]).concat(...pages.map(({ entries }) => entries));

export function entriesOf(records: Records, name: CollectionName): Entry[] {
  if (isList(name)) return records[name];
  const single = records[name];
  return single && single !== NO_RECORDS[name] ? [single] : [];
}

export const collectionsIn = (layout: Layout) =>
  forEachCollection((name): unknown => {
    const entries = entriesIn(layout[name]);
    return isList(name) ? entries : (entries[0] ?? NO_RECORDS[name]);
  });

function holdsFrom({ entries }: Page, all: Entry[], start: number) {
  for (let index = 0; index < entries.length; index++)
    if (entries[index] !== all[start + index]) return false;
  return true;
}

/** Each entry stays on its page, and a new one joins the page before it. */
function regroup(pages: Page[], entries: Entry[]): Page[] {
  const homes = new Map(pages.flatMap((page) => page.entries.map(({ id }) => [id, page] as const)));
  const groups = new Map<Page | undefined, Entry[]>();
  let current: Page | undefined = homes.get(entries.find(({ id }) => homes.has(id))?.id) ?? pages[0];
  for (const entry of entries) {
    const home = homes.get(entry.id);
    if (home && !groups.has(home)) current = home;
    if (!groups.get(current)?.push(entry)) groups.set(current, [entry]);
  }
  return [...groups].map(([page, held]) =>
    page?.entries.length === held.length && holdsFrom(page, held, 0)
      ? page
      : { entries: held, base: page?.base },
  );
}

/** The pages for a changed collection. A page whose entries are untouched stays the same object. */
export function layOut(pages: Page[], entries: Entry[]): Page[] {
  let [first, start] = [0, 0];
  let [last, end] = [pages.length, entries.length];
  // The last page is always looked at again, since new entries join it.
  for (const page of pages.slice(0, -1)) {
    if (!holdsFrom(page, entries, start)) break;
    start += page.entries.length;
    first++;
  }
  for (const page of pages.slice(first + 1).reverse()) {
    if (end - page.entries.length < start || !holdsFrom(page, entries, end - page.entries.length)) break;
    end -= page.entries.length;
    last--;
  }
  return [
    ...pages.slice(0, first),
    ...regroup(pages.slice(first, last), entries.slice(start, end)),
    ...pages.slice(last),
  ];
}

// A page may run over a little before it is cut, so that a longer note does not split off a tiny one.
const LONGEST_PAGE = 1.25 * PAGE_LENGTH;

/** The entries as the texts of one or more pages. */
export function paginate(entries: Entry[]): { entries: Entry[]; text: string }[] {
  const text = JSON.stringify(entries);
  if (text.length <= LONGEST_PAGE || entries.length === 1) return [{ entries, text }];
  const perPage = Math.max(1, Math.floor((entries.length * PAGE_LENGTH) / text.length));
  return chunk(entries, perPage).flatMap(paginate);
}
