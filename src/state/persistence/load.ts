// Loading never writes.
import { checkEntry, checkRecords, checkStepByStep } from '@/domain/checkRecords';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { reasonFor } from '@/domain/refusal';
import { salvage, type Salvage } from '@/domain/salvage';
import { isDoc, partsOf } from './format';
import type { ReadableStore } from './keyValueStore';
import { collectionsIn, entriesIn, forEachCollection, type Layout } from './layout';
import { readPages, UNREADABLE, type Fault } from './readPages';
import { NewerFormat, readRoot, rebuildRoot } from './readRoot';

export interface Trouble {
  kind: 'damaged' | 'unreadable' | 'newer' | 'vanished';
  reason: string;
}

/** With trouble, `records` and `losses` say what can be salvaged. */
export interface Loaded extends Salvage {
  layout: Layout;
  trouble?: Trouble;
}

const ENTRIES_BETWEEN_TAPS = 100;

function troubled(layout: Layout, faults: Fault[], reason: string, newer = false): Loaded {
  const found = forEachCollection((name) => entriesIn(layout[name]));
  const kind = newer ? 'newer' : reason === UNREADABLE ? 'unreadable' : 'damaged';
  const partlyUnread = faults.map(({ name }) => name);
  return { ...salvage(found, partlyUnread), layout, trouble: { kind, reason } };
}

const holdsFormat1 = (layout: Layout) =>
  COLLECTION_NAMES.some((name) => layout[name].some(({ ref }) => ref && isDoc(partsOf(ref).base)));

/**
 * Reads everything. Format 2 lists were checked when they were saved, so checking them again is left to
 * `checkLoaded`, off the launch path.
 */
export async function loadRecords(store: ReadableStore): Promise<Loaded> {
  let root;
  try {
    root = await readRoot(store);
  } catch (error) {
    const { layout, faults } = await readPages(store, await rebuildRoot(store));
    return troubled(layout, faults, reasonFor(error, UNREADABLE), error instanceof NewerFormat);
  }
  const { layout, faults } = await readPages(store, root);
  if (faults[0]) return troubled(layout, faults, faults[0].reason);
  try {
    const collections = collectionsIn(layout);
    if (holdsFormat1(layout)) checkRecords(collections);
    checkEntry('entitlement', collections.entitlement);
    if (collections.settings !== null) checkEntry('settings', collections.settings);
    return { layout, records: collections as Records, losses: [] };
  } catch (error) {
    return troubled(layout, [], reasonFor(error, UNREADABLE));
  }
}

/** Checks every loaded record, awaiting `pause` between slices. Nothing may be written before this ends. */
export async function checkLoaded(loaded: Loaded, pause: () => Promise<void> = async () => undefined) {
  if (loaded.trouble || holdsFormat1(loaded.layout)) return loaded;
  try {
    const steps = checkStepByStep(loaded.records);
    for (let done = 0; !steps.next().done; done++) if (done % ENTRIES_BETWEEN_TAPS === 0) await pause();
    return loaded;
  } catch (error) {
    return troubled(loaded.layout, [], reasonFor(error, UNREADABLE));
  }
}
