import { calendarOf, gameEvent, longCalendar, THREE_GAMES } from '@testing/feedServer';
import { aGame, aPayment, recordsWith } from '@testing/records';
import { randomUUID } from 'node:crypto';
import { withImport } from '@/domain/changes/imports';
import { checkRecords } from '@/domain/checkRecords';
import type { Records } from '@/domain/records';
import { readCalendar } from '../readers/readCalendar';
import { planFor } from './plan';
import { previewLines, startsTicked } from './preview';

const linesOf = (text: string, records: Records) => previewLines(readCalendar(text).rows, records.games);
const standings = (text: string, records: Records) => linesOf(text, records).map(({ standing }) => standing);

function imported(text: string, records = recordsWith(), isTicked = startsTicked) {
  const lines = linesOf(text, records);
  const ticks = new Map(lines.map((line) => [line.row.key, isTicked(line) ? 'take' : 'skip']));
  return checkRecords(withImport(records, planFor(lines, ticks, 'soccer', 'feed'), randomUUID, new Date()));
}

const TWO = '20270410T140000Z';
const FOUR = '20270410T160000Z';
const SIX = '20270410T180000Z';
const hawks = (uid: string, start: string, ...lines: string[]) =>
  gameEvent(uid, start, 'Hawks vs Owls', ...lines);

test('games arrive scheduled, with no fee', () => {
  expect(imported(THREE_GAMES).games[0]).toMatchObject({
    status: 'scheduled',
    fee: 0,
    source: 'feed',
    externalUid: 'a',
  });
});

test('a second import adds nothing, also when every UID has changed', () => {
  const records = imported(longCalendar(40));
  expect(records.games).toHaveLength(40);
  expect(imported(longCalendar(40), records).games).toEqual(records.games);
  expect(imported(longCalendar(40, 'other'), records).games).toEqual(
    records.games.map((game) => ({ ...game, externalUid: game.externalUid.replace('game', 'other') })),
  );
});

test.each([
  ['at two times', calendarOf(hawks('a', TWO), hawks('b', FOUR))],
  ['under one UID', calendarOf(hawks('a', TWO), hawks('a', FOUR))],
  ['with no times', calendarOf(hawks('a', '20270410'), hawks('b', '20270410'))],
])('a doubleheader %s gives two games, matched one to one', (_, text) => {
  const { games } = imported(text);
  expect(games).toHaveLength(2);
  expect(standings(text, recordsWith({ games }))).toEqual(['duplicate', 'duplicate']);
  expect(standings(text, recordsWith({ games: games.slice(0, 1) }))).toEqual(['duplicate', 'new']);
});

test('a typed game matches to the minute, case and spacing aside', () => {
  const games = [aGame({ startAt: '2027-04-10T09:00:30-05:00', homeTeam: ' HAWKS', awayTeam: 'owls' })];
  expect(standings(calendarOf(hawks('a', TWO), hawks('b', FOUR)), recordsWith({ games }))).toEqual([
    'duplicate',
    'new',
  ]);
});

test.each(['U13 Boys', 'TBA vs TBA'])('under the title %s the place must match too', (title) => {
  const at = (uid: string, location: string) =>
    calendarOf(gameEvent(uid, TWO, title, `LOCATION:${location}`));
  const records = imported(at('a', 'Field 1'));
  expect([at('b', 'field 1'), at('b', 'Field 2')].flatMap((text) => standings(text, records))).toEqual([
    'duplicate',
    'new',
  ]);
});

test('a moved game is offered as changed, and keeps its fee and payments', () => {
  const game = { ...imported(calendarOf(hawks('a', TWO))).games[0], fee: 6000, notes: 'Bring flags' };
  const records = recordsWith({ games: [game], payments: [aPayment(game, 2500)] });
  const moved = calendarOf(hawks('a', FOUR, 'LOCATION:Field 9', 'DESCRIPTION:Moved'));
  expect(standings(moved, records)).toEqual(['changed']);

  const after = imported(moved, records, () => true);
  expect(after.payments).toEqual(records.payments);
  expect(after.games).toEqual([
    {
      ...game,
      startAt: '2027-04-10T16:00:00.000Z',
      location: 'Field 9',
      lastSeen: expect.objectContaining({ location: 'Field 9' }),
    },
  ]);
});

test('a doubleheader pushed back is two moves', () => {
  const records = imported(calendarOf(hawks('a', TWO), hawks('b', FOUR)));
  expect(standings(calendarOf(hawks('a', FOUR), hawks('b', SIX)), records)).toEqual(['changed', 'changed']);
});

test('a time and place that the user filled in are no change', () => {
  const open = calendarOf(hawks('a', '20270410'));
  const game = {
    ...imported(open).games[0],
    startAt: new Date(2027, 3, 10, 18).toISOString(),
    location: 'Gym',
  };
  expect(standings(open, recordsWith({ games: [game] }))).toEqual(['duplicate']);
});

test('a game canceled and issued again under a new UID is not added twice', () => {
  const records = imported(calendarOf(hawks('a', TWO)));
  expect(
    imported(calendarOf(hawks('a', TWO, 'STATUS:CANCELLED'), hawks('b', TWO)), records).games,
  ).toHaveLength(1);
});

test('620 events arrive as 500, then 120', () => {
  const text = longCalendar(620);
  const first = imported(text);
  expect(first.games).toHaveLength(500);
  expect(imported(text, first).games).toHaveLength(620);
  expect(() => imported(text, recordsWith(), () => true)).toThrow('at most 500');
});
