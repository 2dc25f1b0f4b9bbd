// The fixtures are what released versions wrote. They are never edited.
import { readFileSync } from 'node:fs';
import { memoryStore } from '@testing/memoryStore';
import { aGame, recordsWith } from '@testing/records';
import { format1Entries } from '@testing/storedFormat';
import { backupText, readBackup } from '@/domain/backup';
import { balancesOf } from '@/domain/balances';
import { calendarDateOf } from '@/domain/calendar';
import { LIST_NAMES, NO_RECORDS } from '@/domain/records';
import { totalsOf } from '@/domain/totals';
import { TABLES } from '@/features/export/utils/tables';
import { checkLoaded, loadRecords } from './load';
import { createWriter } from './writer';

const fixture = (name) => readFileSync(`src/state/persistence/fixtures/${name}.json`, 'utf8');

/** Opens a store, lets it upgrade, and opens it again. */
async function openTwice(entries) {
  const disk = memoryStore(entries);
  const { layout, records, trouble } = await checkLoaded(await loadRecords(disk));
  expect(trouble).toBeUndefined();
  await createWriter(disk, { layout, trusted: true })(records);
  expect(JSON.parse(disk.entries['officiating:root']).format).toBe(2);
  expect((await loadRecords(disk)).records).toEqual(records);
  return records;
}

test.each([
  [1, { earned: 19_435, paid: 11_000, outstanding: 8435 }],
  [2, { earned: 19_000, paid: 11_000, outstanding: 10_000 }],
])('the format %i store and backup open whole', async (format, totals) => {
  const records = await openTwice(JSON.parse(fixture(`format${format}-store`)));
  const backup = fixture(`format${format}-backup`);
  expect(records).toMatchObject({
    ...JSON.parse(backup).records,
    entitlement: { plan: 'yearly', freeGamesUsed: 2 },
  });
  expect(readBackup(backup).records).toEqual({ ...records, entitlement: NO_RECORDS.entitlement });
  expect(LIST_NAMES.filter((name) => records[name].length === 0)).toEqual(
    format === 1 ? ['adjustments'] : [],
  );
  expect(totalsOf(balancesOf(records))).toMatchObject(totals);
});

test('a format 1 store exports the cells that version 1.0.0 exported, with new columns after them', async () => {
  const records = await openTwice(JSON.parse(fixture('format1-store')));
  const released = JSON.parse(fixture('format1-export'))[Intl.DateTimeFormat().resolvedOptions().timeZone];
  for (const [name, rows] of Object.entries(released)) {
    const cellsOf = (row) => row.slice(0, rows[0].length).map((cell) => cell.digits ?? cell);
    expect(TABLES[name](records, 'all').map(cellsOf)).toEqual(rows);
  }
});

test('a start that format 1 saved and could not read moves to the nearest allowed date', async () => {
  const starts = ['+010000-01-01T02:00:00.000Z', '0999-12-31T20:00:00.000Z'];
  const records = recordsWith({ games: starts.map((startAt) => aGame({ startAt })) });
  const backup = backupText(records, new Date()).replace('"format":2', '"format":1');
  for (const { games } of [await openTwice(format1Entries(records)), readBackup(backup).records]) {
    expect(games.map(({ startAt }) => calendarDateOf(new Date(startAt)))).toEqual([
      '2199-12-31',
      '1900-01-01',
    ]);
  }
});
