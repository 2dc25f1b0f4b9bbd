// Drives the exported release bundles. `npm run test:native` exports them first.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { describe, test } from 'node:test';
import { THREE_GAMES } from '../feedServer';
import { aGame, aPayment, daysFromNow, recordsWith } from '../records';
import { format1Entries, recordsIn, storedEntries } from '../storedFormat';
import { TOUR, tourRecords } from '../tour';
import {
  ANDROID_BUDGET_MB,
  bundleOf,
  compile,
  HERMES_PATH,
  hermesHasIntl,
  runApp,
  TIME_ZONE,
} from './engines';
import { see, tap, taps } from './script';

process.env.TZ = TIME_ZONE;

const FEED_URL = 'https://league.example/games.ics';
const GAME = { testId: 'game-row' };
const CONFIRM = { testId: 'import-confirm' };
const NEW_DEVICE = { storage: {}, files: {} };
const deviceWith = (records) => ({ storage: storedEntries(records), files: {} });
const played = (changes = {}) => aGame({ status: 'completed', startAt: daysFromNow(0), ...changes });

function flows(platform, engine) {
  const onAndroid = platform === 'android';
  const onIos = (...steps) => (onAndroid ? [] : steps);

  async function launch(device, steps, timeZone = TIME_ZONE) {
    const feeds = { [FEED_URL]: THREE_GAMES };
    const outcome = await runApp(engine, { platform, device, timeZone, steps, feeds });
    if (outcome.errors.length > 0) assert.fail(outcome.errors.join('\n\n'));
    return { ...outcome, records: recordsIn(outcome.device.storage) };
  }

  test('a first launch, and a game paid in two parts with a relaunch between', async () => {
    const first = await launch(NEW_DEVICE, [
      ...taps('Soccer', 'Get started', 'Add your first game'),
      ['type', 'Home team', 'Jefferson'],
      ['type', 'Fee', '60'],
      ...taps('Completed', 'Save', 'Add payment'),
      ['type', 'Amount', '25'],
      ['read', 'remaining-balance', '$35.00'],
      tap('Save payment'),
      ['read', 'game-balance', '$35.00'],
    ]);
    const { records } = await launch(first.device, [
      ['read', 'home-outstanding', '$35.00'],
      ...taps('Games', GAME, 'Add payment', 'Save payment'),
      ['goHome'],
      ['read', 'home-outstanding', '$0.00'],
      ['read', 'home-earned', '$60.00'],
    ]);
    assert.deepEqual(
      records.payments.map(({ amount }) => amount),
      [2500, 3500],
    );
  });

  const addGameAtSeven = (...date) => [
    ...taps('Add game', /^Date: /),
    ['pickDate', ...date],
    ...onIos(tap('Done')),
    tap(/^Time: /),
    ['pickTime', 19, 0],
    ...onIos(tap('Done')),
    see('7:00 PM'),
    tap('Save'),
    see(/7:00 PM/),
  ];

  test('the date and time pickers store what was picked', async () => {
    const { records } = await launch(deviceWith(recordsWith()), addGameAtSeven(2025, 7, 4));
    assert.equal(records.games[0].startAt, '2025-07-05T00:00:00.000Z');
  });

  test('a game from before its zone changed standard time keeps its hour', async (context) => {
    if (engine === 'Hermes' && !(await hermesHasIntl())) return context.skip('This Hermes has no Intl');
    // Almaty went from UTC+6 to UTC+5 in 2024.
    const { records } = await launch(deviceWith(recordsWith()), addGameAtSeven(2023, 7, 4), 'Asia/Almaty');
    assert.equal(records.games[0].startAt, '2023-07-04T13:00:00.000Z');
  });

  test('a $500 check for nine $60 games leaves $40', async () => {
    const games = Array.from({ length: 9 }, () => played({ payer: 'Metro' }));
    const { records } = await launch(deviceWith(recordsWith({ games })), [
      ...taps('Money', { testId: 'payer-row' }, 'Record payment'),
      ['type', 'Amount', '500'],
      ...taps('Check', 'Save payment'),
      ['goHome'],
      ['read', 'home-outstanding', '$40.00'],
    ]);
    assert.equal(records.payments.length, 9);
  });

  test('a format 1 store opens whole, as format 2', async () => {
    const game = played();
    const before = recordsWith({ games: [game], payments: [aPayment(game, 2500)] });
    const { device, records } = await launch({ storage: format1Entries(before), files: {} }, [
      ['read', 'home-outstanding', '$35.00'],
    ]);
    assert.equal(JSON.parse(device.storage['officiating:root']).format, 2);
    assert.deepEqual([records.games, records.payments], [before.games, before.payments]);
  });

  test('a feed and a file bring in their games', async () => {
    const { records } = await launch(deviceWith(recordsWith()), [
      tap('Import'),
      ['type', 'Feed URL', FEED_URL],
      ...taps('Add feed', CONFIRM),
      ['goHome'],
      ...taps('Import', 'Choose a file'),
      ['pickFile', 'Date,Time,Home,Away,Location\n2027-05-01,7:00 PM,Hawks,Owls,Café Field\n'],
      tap(CONFIRM),
    ]);
    assert.deepEqual(
      records.games.map(({ source, location }) => `${source}: ${location}`),
      ['feed: Field 3', 'feed: Peña Park', 'feed: Riverside', 'file: Café Field'],
    );
    assert.equal(records.games[3].startAt, '2027-05-02T00:00:00.000Z');
  });

  test('a backup restores on a new phone', async () => {
    const before = tourRecords(20);
    const { shared, device } = await launch(deviceWith(before), [
      ...taps('Settings', 'Save a backup'),
      ...(onAndroid ? [['answerAlert', 'Save to a folder'], see(/^Saved officiating-backup/)] : []),
    ]);
    const inFolder = Object.entries(device.files).find(([uri]) => uri.startsWith('content:'));
    const { records } = await launch(NEW_DEVICE, [
      tap('Restore a backup'),
      ['pickFile', onAndroid ? inFolder[1] : shared[0]],
      tap('Restore'),
    ]);
    assert.deepEqual({ ...records, entitlement: null }, { ...before, entitlement: null });
  });

  test('Games follows its filters, a search and an Undo through ten years', async () => {
    await launch(deviceWith(tourRecords(2500)), [
      ...taps('Games', 'Scheduled'),
      see(/^Our Lady/),
      tap('Scheduled'),
      ['type', 'Search games', 'nobody'],
      see('No games match'),
      ...taps('Clear search and filters', 'Add game', 'Save', 'Undo'),
      see(/^Our Lady/),
    ]);
  });

  test('every screen opens', async () => {
    const visits = Object.values(TOUR).flatMap((way) => [...taps(...way), ['goHome']]);
    await launch(deviceWith(tourRecords(250)), visits);
  });
}

for (const platform of ['ios', 'android']) {
  describe(`${platform} on Node`, () => flows(platform, 'Node'));
  describe(`${platform} on Hermes`, { skip: !HERMES_PATH && 'HERMES_PATH is not set' }, () =>
    flows(platform, 'Hermes'),
  );
  test(`${platform} compiles to bytecode within the size budget`, async () => {
    const megabytes = statSync(await compile(bundleOf(platform))).size / 1e6;
    assert.ok(megabytes < ANDROID_BUDGET_MB, `${megabytes} MB`);
  });
}
