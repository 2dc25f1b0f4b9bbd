import { Buffer } from 'node:buffer';
import isEqual from 'lodash/isEqual';
import { career } from '@testing/career';
import { DAMAGES } from '@testing/damages';
import { lengthOf, memoryStore } from '@testing/memoryStore';
import { aGame, anExpense, aPayment, PRO, recordsWith, wordyRecords } from '@testing/records';
import { format1Entries, recordsIn, storedEntries } from '@testing/storedFormat';
import { withGames, withoutGames } from '@/domain/changes/games';
import { checkLoaded, loadRecords } from './load';
import { rawDataText, readRawData } from './rawData';
import { createWriter } from './writer';

const BROWSER = 5 * 1024 * 1024;
const game = aGame();
const small = recordsWith({
  games: [game],
  payments: [aPayment(game, 2500)],
  expenses: [anExpense()],
  entitlement: PRO,
});

const open = async (disk) => checkLoaded(await loadRecords(disk));
const holds = async (disk, records) => isEqual((await open(disk)).records, records);

async function writerOn(disk) {
  const { layout, records } = await open(disk);
  return { records, write: createWriter(disk, { layout, trusted: true }) };
}

test('10,000 wordy games and one freak record reload where no value over 2 MB can be read', async () => {
  const disk = memoryStore();
  const android = {
    ...disk,
    async getItem(key) {
      if (Buffer.byteLength(disk.entries[key] ?? '') > 2_000_000) throw new Error('Row too big');
      return disk.getItem(key);
    },
  };
  const records = withGames(wordyRecords(10_000), [aGame({ notes: `a${'🏈'.repeat(600_000)}` })]);
  await createWriter(android)(records);
  expect(Object.values(disk.entries).every((text) => text.isWellFormed())).toBe(true);
  expect(await holds(android, records)).toBe(true);
});

test('a save writes the one page that changed and the root, and removes the old page', async () => {
  const disk = memoryStore(storedEntries(career(2500)));
  const { records, write } = await writerOn(disk);
  await write(records);
  const before = { ...disk.entries };
  const edited = withGames(records, [{ ...records.games[1200], fee: 1 }]);
  await write(edited);
  const differing = (a, b) => Object.keys(a).filter((key) => a[key] !== b[key]);
  for (const keys of [differing(disk.entries, before), differing(before, disk.entries)]) {
    expect(keys.sort()).toEqual([expect.stringMatching(/:games:\d+$/), 'officiating:root']);
  }
  expect(isEqual(recordsIn(disk.entries), edited)).toBe(true);
});

describe('in a browser’s 5 MB', () => {
  const filling = (share) =>
    wordyRecords(Math.floor((share * BROWSER * 100) / lengthOf(storedEntries(wordyRecords(100)))));

  test('one game, and every game at once, can be changed at 90% full', async () => {
    const disk = memoryStore(storedEntries(filling(0.9)), BROWSER);
    let { records, write } = await writerOn(disk);
    for (const games of [[aGame()], records.games.map((held) => ({ ...held, fee: 7000 }))]) {
      await write((records = withGames(records, games)));
      expect(await holds(disk, records)).toBe(true);
    }
  });

  test('once it is full to the last character, deleting still works and makes room', async () => {
    const disk = memoryStore(storedEntries(filling(0.9)), BROWSER);
    let { records, write } = await writerOn(disk);
    await write(records);
    disk.entries.other = 'x'.repeat(BROWSER - lengthOf(disk.entries) - 'other'.length);
    await expect(write(withGames(records, [aGame()]))).rejects.toThrow(/Quota/);
    for (let round = 0; round < 40; round++) {
      await write((records = withoutGames(records, [records.games[round * 37].id])));
    }
    expect(await holds(disk, records)).toBe(true);
    await write((records = withGames(records, [aGame()])));
    expect(await holds(disk, records)).toBe(true);
  });

  test('a format 1 store too full to move still opens, saves and deletes', async () => {
    const original = filling(0.95);
    const disk = memoryStore(format1Entries(original), BROWSER);
    let { records, write } = await writerOn(disk);
    await write(records);
    expect(await holds(disk, original)).toBe(true);
    await write((records = withoutGames(withGames(records, [aGame()]), [records.games[5].id])));
    expect(await holds(disk, records)).toBe(true);
  });
});

test.each(Object.entries(DAMAGES))(
  '%s is reported, and storage is left alone',
  async (_name, { apply, reason }) => {
    const damaged = apply(small);
    const disk = memoryStore(damaged);
    const { trouble, records } = await open(disk);
    expect(trouble.reason).toMatch(reason);
    expect(records.entitlement).toEqual(PRO);
    expect(disk.entries).toEqual(damaged);
  },
);

describe.each([
  [1, format1Entries, ':a:0'],
  [2, storedEntries, ':1'],
])('format %i', (_format, entriesOf, firstKey) => {
  const garbled = (name) => memoryStore({ ...entriesOf(small), [`officiating:${name}${firstKey}`]: '#' });

  test('garbled expenses cost only the expenses', async () =>
    expect(await open(garbled('expenses'))).toMatchObject({
      records: { ...small, expenses: [] },
      losses: [{ name: 'expenses', count: null }],
    }));

  test('garbled settings cost only the settings', async () =>
    expect(await open(garbled('settings'))).toMatchObject({
      records: small,
      losses: [{ name: 'settings' }],
    }));

  test('a garbled root costs nothing', async () => {
    const disk = memoryStore({ ...entriesOf(small), 'officiating:root': '{' });
    expect(await open(disk)).toMatchObject({ trouble: { kind: 'damaged' }, records: small, losses: [] });
  });

  test('the raw-data file reads as the store did', async () =>
    expect(await readRawData(await rawDataText(garbled('expenses')))).toEqual({
      records: { ...small, expenses: [] },
      losses: [{ name: 'expenses', count: null }],
    }));
});

test('one garbled page of games costs those games and what hangs on them', async () => {
  const records = wordyRecords(300);
  const entries = storedEntries(records);
  const lost = JSON.parse(entries['officiating:games:2']).map(({ id }) => id);
  const { records: kept, losses } = await open(memoryStore({ ...entries, 'officiating:games:2': '#' }));
  expect([kept.games, kept.payments]).toEqual(
    ['games', 'payments'].map((name) => withoutGames(records, lost)[name]),
  );
  expect(losses).toContainEqual({ name: 'payments', count: lost.length });
});

test('a failed read is not called damage', async () => {
  const disk = memoryStore(storedEntries(small));
  const getItem = (key) => (key.includes('games') ? Promise.reject(new Error('I/O')) : disk.getItem(key));
  expect((await open({ ...disk, getItem })).trouble.kind).toBe('unreadable');
});
