// The stored formats, written and read from their description alone, so tests do not lean on the app's code.
import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import { NO_RECORDS, type Records } from '@/domain/records';

export type Entries = Record<string, string>;

const ROOT = 'officiating:root';
const PART_LENGTH = 400_000;
const PAGE_LENGTH = 32_000;

/** Format 2. A collection's first page is number 1. */
export function storedEntries(records: Records): Entries {
  const entries: Entries = {};
  const pages: Record<string, [number, number][]> = {};
  for (const [name, value] of Object.entries(records)) {
    const all = [value ?? []].flat();
    if (all.length === 0) continue;
    const perPage = Math.ceil((all.length * PAGE_LENGTH) / JSON.stringify(all).length);
    pages[name] = chunk(all, perPage).map((page, index) => {
      const text = JSON.stringify(page);
      entries[`officiating:${name}:${index + 1}`] = text;
      return [index + 1, text.length];
    });
  }
  return { ...entries, [ROOT]: JSON.stringify({ format: 2, pages }) };
}

/** What version 1.0.0 would have stored. */
export function format1Entries({ adjustments, ...records }: Records): Entries {
  const games = records.games.map((game) => omit(game, 'postponedFrom', 'lastSeen'));
  const feeds = records.feeds.map((feed) => omit(feed, 'importedUids'));
  const entries: Entries = {};
  const docs: Record<string, object> = {};
  for (const [name, value] of Object.entries({ ...records, games, feeds })) {
    if (value === null) continue;
    const text = JSON.stringify(value);
    const parts = Math.ceil(text.length / PART_LENGTH);
    for (let part = 0; part < parts; part++) {
      entries[`officiating:${name}:a:${part}`] = text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH);
    }
    docs[name] = { slot: 'a', parts, length: text.length };
  }
  return { ...entries, [ROOT]: JSON.stringify({ format: 1, docs }) };
}

/** Reads a format 2 store. A page that is still a patch, in the middle of a save, is left out. */
export function recordsIn(entries: Entries): Records {
  const records: Record<string, unknown> = { ...NO_RECORDS };
  const pages: Record<string, unknown[]> = JSON.parse(entries[ROOT] ?? '{}').pages ?? {};
  for (const [name, refs] of Object.entries(pages)) {
    const all = refs
      .filter(Array.isArray)
      .flatMap(([number]) => JSON.parse(entries[`officiating:${name}:${number}`] ?? ''));
    records[name] = Array.isArray(records[name]) ? all : all[0];
  }
  return records as Records;
}

/** Without the blank key that holds room back. */
export const withoutReserve = (entries: Entries): Entries => omit(entries, 'officiating:reserve');
