// Format 1 written and read from its description alone, so tests do not lean on the app's own code for it.
import type { Records } from '@/domain/records';

export type Entries = Record<string, string>;

const PART_LENGTH = 400_000;

export function storedEntries(records: Records): Entries {
  const entries: Entries = {};
  const docs: Record<string, object> = {};
  for (const [name, value] of Object.entries(records)) {
    if (value === null) continue;
    const text = JSON.stringify(value);
    const parts = Math.ceil(text.length / PART_LENGTH);
    for (let part = 0; part < parts; part++) {
      entries[`officiating:${name}:a:${part}`] = text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH);
    }
    docs[name] = { slot: 'a', parts, length: text.length };
  }
  return { ...entries, 'officiating:root': JSON.stringify({ format: 1, docs }) };
}

export function recordsIn(entries: Entries): Records {
  const records: Record<string, unknown> = {
    games: [],
    payments: [],
    mileage: [],
    expenses: [],
    reviews: [],
    crew: [],
    feeds: [],
    settings: null,
  };
  const docs: Record<string, { slot: string; parts: number }> =
    JSON.parse(entries['officiating:root'] ?? '{}').docs ?? {};
  for (const [name, { slot, parts }] of Object.entries(docs)) {
    records[name] = JSON.parse(
      Array.from({ length: parts }, (_, part) => entries[`officiating:${name}:${slot}:${part}`]).join(''),
    );
  }
  return records as Records;
}
