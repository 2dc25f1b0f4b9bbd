import { COLLECTION_NAMES, type CollectionName, type Records } from '@/domain/records';
import { sumOf } from '@/domain/sums';
import {
  FORMAT,
  isDoc,
  keysOf,
  PAGE_LENGTH,
  partsOf,
  RESERVE_KEY,
  RESERVE_LENGTH,
  splitIntoParts,
  textNumberOf,
  type PageRef,
  type Root,
  type TextRef,
} from './format';
import { ROOT_KEY, storedKeys, type KeyValueStore } from './keyValueStore';
import {
  EMPTY_LAYOUT,
  entriesOf,
  forEachCollection,
  layOut,
  paginate,
  type Layout,
  type Page,
} from './layout';
import { patchBetween } from './patch';

// Together these fit in the last tenth of a browser's storage. A wider change is saved as patches.
const MOST_PAGES_AT_ONCE = 8;

const allPages = (layout: Layout) => COLLECTION_NAMES.flatMap((name) => layout[name]);
const entryCount = (layout: Layout) => sumOf(allPages(layout), ({ entries }) => entries.length);
const isPlain = ({ ref }: Page) => Array.isArray(ref);

// Every save lists the keys of every page, and most pages are as they were.
const knownKeys = new WeakMap<PageRef, string[]>();

function keysOfPage(name: CollectionName, ref: PageRef) {
  let keys = knownKeys.get(ref);
  if (!keys) knownKeys.set(ref, (keys = Object.values(partsOf(ref)).flatMap((text) => keysOf(name, text))));
  return keys;
}

const keysIn = (layout: Layout) =>
  COLLECTION_NAMES.flatMap((name) => layout[name].flatMap(({ ref }) => (ref ? keysOfPage(name, ref) : [])));

function rootOf(layout: Layout): Root {
  const held = COLLECTION_NAMES.filter((name) => layout[name].length > 0);
  return {
    format: FORMAT,
    pages: Object.fromEntries(
      held.map((name) => [name, layout[name].flatMap(({ ref }) => (ref ? [ref] : []))]),
    ),
  };
}

export interface Stored {
  layout: Layout;
  /** False when the root is not known to name exactly this layout. */
  trusted: boolean;
}

/**
 * Returns a function that saves records so that a crash at any point leaves the old state or the new one.
 * Calls to it must not overlap.
 */
export function createWriter(store: KeyValueStore, stored: Stored = { layout: EMPTY_LAYOUT, trusted: true }) {
  let committed = stored.layout;
  // A root write that failed may have landed, so nothing that it names is removed until another succeeds.
  let inDoubt: string[] | undefined;
  let hasRoot = false;
  let lastNumber: number | undefined;
  let saved: Records | undefined;
  // Set once unused keys are removed, until the next commit.
  let swept: { hasReserve: boolean } | undefined;

  async function begin() {
    const keys = await storedKeys(store);
    hasRoot = keys.length > 0;
    if (!stored.trusted) inDoubt = keys;
    lastNumber = keys.reduce((most, key) => Math.max(most, textNumberOf(key) || 0), 0);
  }

  async function writeText(name: CollectionName, text: string): Promise<TextRef> {
    const parts = splitIntoParts(text);
    lastNumber = (lastNumber ?? 0) + 1;
    const ref: TextRef = [lastNumber, sumOf(parts, ({ length }) => length)];
    for (const [part, key] of keysOf(name, ref).entries()) await store.setItem(key, parts[part] ?? '');
    return ref;
  }

  async function writePage(name: CollectionName, page: Page, sparing: boolean): Promise<Page[]> {
    const { base } = page;
    if (base && (sparing || isDoc(base.source))) {
      const patch = JSON.stringify(patchBetween(base.entries, page.entries));
      if (patch.length <= PAGE_LENGTH)
        return [{ ...page, ref: { base: base.source, patch: await writeText(name, patch) } }];
    }
    const written: Page[] = [];
    for (const { entries, text } of paginate(page.entries)) {
      const ref = await writeText(name, text);
      written.push({ entries, ref, base: { source: ref, entries } });
    }
    return written;
  }

  async function writeRoot(layout: Layout) {
    inDoubt = [...(inDoubt ?? []), ...keysIn(layout)];
    await store.setItem(ROOT_KEY, JSON.stringify(rootOf(layout)));
    [committed, inDoubt, hasRoot] = [layout, undefined, true];
  }

  async function removeUnusedKeys() {
    const inUse = new Set([ROOT_KEY, RESERVE_KEY, ...keysIn(committed), ...(inDoubt ?? [])]);
    const keys = await storedKeys(store);
    for (const key of keys) if (!inUse.has(key)) await store.removeItem(key);
    swept = { hasReserve: keys.includes(RESERVE_KEY) };
  }

  async function commit(wanted: Layout, sparing: boolean) {
    swept = undefined;
    // Pages without a root read as damage, so an empty one goes first.
    if (!hasRoot) await writeRoot(EMPTY_LAYOUT);
    try {
      const layout = forEachCollection((): Page[] => []);
      for (const name of COLLECTION_NAMES) {
        for (const page of wanted[name]) {
          if (page.ref) layout[name].push(page);
          else layout[name].push(...(await writePage(name, page, sparing)));
        }
      }
      await writeRoot(layout);
    } finally {
      // Leftovers only take up room, and the next save tries again to remove them.
      await removeUnusedKeys().catch(() => undefined);
    }
  }

  async function commitChange(wanted: Layout) {
    const unwritten = allPages(wanted).filter(({ ref }) => !ref).length;
    const deletes = entryCount(wanted) < entryCount(committed);
    if (unwritten === 0 && !deletes && !inDoubt) return;
    try {
      await commit(wanted, unwritten > MOST_PAGES_AT_ONCE);
    } catch (error) {
      if (!deletes) throw error;
      swept = undefined;
      await store.removeItem(RESERVE_KEY);
      await commit(wanted, true);
    }
  }

  /** Turns each patched page and format 1 doc into plain pages, one commit each. No record changes. */
  async function tidy() {
    if (!swept) await removeUnusedKeys();
    for (const name of COLLECTION_NAMES) {
      for (const page of committed[name].filter((held) => !isPlain(held))) {
        const pages = committed[name].flatMap((held) => {
          if (held !== page) return held;
          return held.entries.length > 0 ? { entries: held.entries } : [];
        });
        // One that has no room stays as it is, and the others may still fit.
        await commit({ ...committed, [name]: pages }, false).catch(() => undefined);
      }
    }
    if (hasRoot && !swept?.hasReserve) {
      await store.setItem(RESERVE_KEY, ' '.repeat(RESERVE_LENGTH));
      if (swept) swept.hasReserve = true;
    }
  }

  return async function write(records: Records): Promise<void> {
    if (lastNumber === undefined) await begin();
    const pagesFor = (name: CollectionName) =>
      records[name] === saved?.[name] ? committed[name] : layOut(committed[name], entriesOf(records, name));
    await commitChange(forEachCollection(pagesFor));
    saved = records;
    await tidy().catch(() => undefined);
  };
}
