import * as fc from 'fast-check';
import { career } from '@testing/career';
import { memoryStore } from '@testing/memoryStore';
import { anAdjustment } from '@testing/records';
import { backupText, readBackup } from '@/domain/backup';
import { COLLECTION_NAMES, NO_RECORDS } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { commit } from './commit';
import { checkLoaded, loadRecords } from './persistence/load';
import { createWriter } from './persistence/writer';
import { currentRecords, setRecords } from './recordsStore';

jest.mock('@/shared/services/haptics', () => ({ confirmByTouch() {} }));

const base = career(30);
const feed = { id: 'feed', url: '', sport: 'soccer', lastFetchedAt: null, lastError: null, importedUids: [] };
const START = {
  ...base,
  feeds: [feed],
  adjustments: [anAdjustment(base.games[0], 'travel', 500, base.payments[0].id)],
};

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, NaN, Infinity, 0.5, 10_000_001, '\ud83c', '2027-02-29', 'canceled', 'postponed'),
  fc.nat(9000),
  fc.date({ noInvalidDate: true }).map((moment) => moment.toISOString()),
  fc.constantFrom(...START.games.map(({ id }) => id)),
);

const anyEdit = fc.record({
  name: fc.constantFrom(...COLLECTION_NAMES),
  at: fc.nat(),
  field: fc.nat(),
  value: anyValue,
  how: fc.constantFrom('set', 'set', 'set', 'remove', 'repeat'),
});

function edited(records, { name, at, field, value, how }) {
  const withField = (entry) => {
    const keys = Object.keys(entry);
    return { ...entry, [keys[field % keys.length]]: value };
  };
  const held = records[name];
  if (!Array.isArray(held)) return { ...records, [name]: withField(held) };
  const entry = held[at % held.length];
  if (!entry) return records;
  const becomes = { set: [withField(entry)], remove: [], repeat: [entry, withField(entry)] }[how];
  return { ...records, [name]: held.flatMap((other) => (other === entry ? becomes : other)) };
}

test('whatever the commit accepts, loading and restoring accept; what it refuses changes nothing', async () => {
  const outcomes = { accepted: 0, refused: 0 };
  const property = fc.asyncProperty(fc.array(anyEdit, { minLength: 4, maxLength: 12 }), async (edits) => {
    setRecords(START);
    for (const edit of edits) {
      const before = currentRecords();
      try {
        commit((records) => edited(records, edit));
        outcomes.accepted++;
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(currentRecords()).toBe(before);
        outcomes.refused++;
      }
    }
    const disk = memoryStore();
    await createWriter(disk)(currentRecords());
    const { records, trouble } = await checkLoaded(await loadRecords(disk));
    expect(trouble).toBeUndefined();
    expect(JSON.stringify(records)).toBe(JSON.stringify(currentRecords()));
    expect(readBackup(backupText(records, new Date())).records).toEqual({
      ...records,
      entitlement: NO_RECORDS.entitlement,
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
  expect(Math.min(outcomes.accepted, outcomes.refused)).toBeGreaterThan(400);
});
