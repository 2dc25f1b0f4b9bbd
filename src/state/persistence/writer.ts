import { COLLECTION_NAMES, type CollectionName, type Records } from '@/domain/records';
import {
  FORMAT,
  keysInUse,
  partKey,
  ROOT_KEY,
  splitIntoParts,
  storedKeys,
  type Doc,
  type KeyValueStore,
  type Root,
} from './format';

interface Commit {
  root: Root;
  /** What that root holds; null when it is unknown, so that everything is written again. */
  records: Records | null;
}

/**
 * Returns a function that saves records so that a crash at any point leaves the old state or the new one.
 * Calls to it must not overlap.
 */
export function createWriter(store: KeyValueStore, root: Root | null, stored: Records | null) {
  let committed: Commit = { root: root ?? { format: FORMAT, docs: {} }, records: root ? stored : null };
  // With no root yet an empty one goes first, since parts without a root read as damage.
  let unconfirmed = root ? null : committed;

  async function confirmRoot() {
    if (!unconfirmed) return;
    await store.setItem(ROOT_KEY, JSON.stringify(unconfirmed.root));
    committed = unconfirmed;
    unconfirmed = null;
  }

  async function writeToFreeSlot(name: CollectionName, text: string): Promise<Doc> {
    const slot = committed.root.docs[name]?.slot === 'a' ? 'b' : 'a';
    const parts = splitIntoParts(text);
    for (const [place, part] of parts.entries()) await store.setItem(partKey(name, slot, place), part);
    return { slot, parts: parts.length, length: text.length };
  }

  async function removeUnusedParts() {
    const inUse = keysInUse(committed.root);
    for (const key of await storedKeys(store)) if (!inUse.has(key)) await store.removeItem(key);
  }

  return async function write(records: Records): Promise<void> {
    // A root write that failed may have landed, and until it is repeated no slot is known to be free.
    await confirmRoot();
    try {
      const changed = COLLECTION_NAMES.filter((name) => records[name] !== committed.records?.[name]);
      if (changed.length === 0) return;
      const docs = { ...committed.root.docs };
      for (const name of changed) {
        const text = JSON.stringify(records[name]);
        if (text === '[]' || text === 'null') delete docs[name];
        else docs[name] = await writeToFreeSlot(name, text);
      }
      unconfirmed = { root: { format: FORMAT, docs }, records };
      await confirmRoot();
    } finally {
      // Leftovers only take up room, and the next save tries again to remove them.
      if (!unconfirmed) await removeUnusedParts().catch(() => undefined);
    }
  };
}
