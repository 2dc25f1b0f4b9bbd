import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { memoryStore } from '@testing/memoryStore';
import { DAMAGES } from '@testing/damages';
import { aGame, aPayment, PRO, recordsWith, wordyRecords } from '@testing/records';
import { storedEntries } from '@testing/storedFormat';
import { accountsOf } from '@/domain/accounts';
import { backupText, readBackup } from '@/domain/backup';
import { LIST_NAMES, NO_RECORDS } from '@/domain/records';
import { totalsOf } from '@/domain/totals';
import { splitIntoParts } from './format';
import { loadRecords } from './load';
import { createWriter } from './writer';

const fixture = (name) => readFileSync(`src/state/persistence/fixtures/${name}`, 'utf8');
const game = aGame();
const small = recordsWith({ games: [game], payments: [aPayment(game, 2500)], entitlement: PRO });

test('the frozen format 1 store and backup open whole', async () => {
  const { records, trouble } = await loadRecords(memoryStore(JSON.parse(fixture('format1-store.json'))));
  const backup = fixture('format1-backup.json');
  expect(trouble).toBeUndefined();
  expect(records).toEqual({
    ...JSON.parse(backup).records,
    entitlement: expect.objectContaining({ plan: 'yearly', freeGamesUsed: 2 }),
  });
  expect(readBackup(backup).records).toEqual({ ...records, entitlement: NO_RECORDS.entitlement });
  expect(LIST_NAMES.filter((name) => records[name].length === 0)).toEqual([]);
  expect(totalsOf(accountsOf(records.games, records.payments))).toMatchObject({
    earned: 19_435,
    paid: 11_000,
    outstanding: 8435,
  });
});

test('10,000 wordy games save and reload where no value over 2 MB can be read', async () => {
  const disk = memoryStore();
  const android = {
    ...disk,
    async getItem(key) {
      if (Buffer.byteLength(disk.entries[key] ?? '') > 2_000_000) throw new Error('Row too big');
      return disk.getItem(key);
    },
  };
  const records = wordyRecords(10_000);
  await createWriter(android, null, null)(records);
  const loaded = await loadRecords(android);
  expect(loaded.root.docs.reviews.length).toBeGreaterThan(10_000_000);
  expect(JSON.stringify(loaded.records) === JSON.stringify(records)).toBe(true);
});

test('a part never ends in half a surrogate pair', () => {
  const text = `a${'🏈'.repeat(400_000)}`;
  const parts = splitIntoParts(text);
  expect(parts.map(({ length }) => length)).toEqual([399_999, 400_000, 2]);
  expect(parts.join('') === text).toBe(true);
});

test('a save writes only what changed, to the other slot, and removes the old parts', async () => {
  const disk = memoryStore();
  const write = createWriter(disk, null, null);
  await write(small);
  await write({ ...small, payments: [aPayment(game, 1)] });
  expect(Object.keys(disk.entries).sort()).toEqual(
    ['entitlement:a:0', 'games:a:0', 'payments:b:0', 'root', 'settings:a:0'].map(
      (key) => `officiating:${key}`,
    ),
  );
});

test.each(Object.entries(DAMAGES))(
  '%s is reported, and storage is left alone',
  async (_name, { apply, reason }) => {
    const damaged = apply(small);
    const disk = memoryStore(damaged);
    expect((await loadRecords(disk)).trouble.reason).toMatch(reason);
    expect(disk.entries).toEqual(damaged);
  },
);

test('a failed read is damage, and the subscription is salvaged from it', async () => {
  const disk = memoryStore(storedEntries(small));
  const getItem = (key) => (key.includes('games') ? Promise.reject(new Error('I/O')) : disk.getItem(key));
  expect(await loadRecords({ ...disk, getItem })).toMatchObject({
    trouble: { kind: 'damaged' },
    records: { games: [], entitlement: PRO },
  });
});

const backup = backupText(small, new Date());

test.each([
  ['', /empty/],
  ['Date,Home,Away', /not a backup/],
  ['{"games":[]}', /not a backup/],
  [backup.slice(0, -40), /cut short/],
  [backup.replace('"format":1', '"format":2'), /newer version/],
  [backup.replace('"fee":6000', '"fee":60.5'), /Entry 1 of games has a missing or invalid fee/],
  [backup.replace('"payments"', '"pay"'), /payments data is missing/],
  [backupText({ ...small, games: [] }, new Date()), /game that is missing/],
  [backupText({ ...small, games: [game, game] }, new Date()), /share one id/],
])('bad backup %# is refused with its cause', (text, reason) =>
  expect(() => readBackup(text)).toThrow(reason),
);

test('a backup holds no subscription, and one added by hand is ignored', () => {
  expect(backup).not.toContain('isPro');
  const edited = backup.replace('"records":{', `"records":{"entitlement":${JSON.stringify(PRO)},`);
  expect(readBackup(`\uFEFF${edited}`).records).toEqual({ ...small, entitlement: NO_RECORDS.entitlement });
});
