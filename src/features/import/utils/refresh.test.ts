import { aFeed, calendarOf, gameEvent } from '@testing/feedServer';
import { changed, imported, previewOf } from '@testing/importing';
import { aGame, anAdjustment, aPayment, PRO, recordsWith } from '@testing/records';
import { withGames, withoutGames } from '@/domain/changes/games';
import type { Game, Records } from '@/domain/records';
import { gamesGoneFrom } from './preview';

const FEED = { feedId: 'feed' };
const [SAT, SAT_LATER, SUN] = ['21270412T190000Z', '21270412T210000Z', '21270420T190000Z'];
const iso = (stamp: string) => stamp.replace(/(....)(..)(..T..)(..)(..)/, '$1-$2-$3:$4:$5.000');
const MATCH = 'Otters vs Kestrels';
const feedOf = (start: string, title = MATCH, ...lines: string[]) =>
  calendarOf(gameEvent('a', start, title, ...lines));
const empty = (games: Game[] = []) => recordsWith({ games, feeds: [aFeed()], entitlement: PRO });
const refreshed = (records: Records, ...feeds: string[]) =>
  feeds.reduce((current, text) => imported(text, current, FEED), records);
const edited = (records: Records, changes: Partial<Game>) =>
  changed(records, withGames(records, [{ ...records.games[0], ...changes }]));
const standings = (text: string, records: Records, options: object = FEED) =>
  previewOf(text, records, options).map(({ standing }) => standing);
const typed = (changes = {}) =>
  aGame({ startAt: iso(SAT), homeTeam: 'Otters', awayTeam: 'Kestrels', ...changes });
const first = refreshed(empty(), feedOf(SAT, MATCH, 'LOCATION:Mill Pond'));
const csv = (...lines: string[]) => ['Game ID,Date,Time,Home,Away', ...lines].join('\n');

test('a canceled game is canceled, keeps its money, and comes back when the assigner says so', () => {
  const paid = { ...edited(first, { fee: 6000 }), payments: [aPayment(first.games[0], 2500)] };
  const canceled = refreshed(paid, feedOf(SAT, MATCH, 'STATUS:CANCELLED'));
  expect(canceled).toMatchObject({ games: [{ status: 'canceled', fee: 6000 }], payments: paid.payments });
  expect(refreshed(canceled, feedOf(SAT)).games).toMatchObject([{ status: 'scheduled' }]);

  const withFee = { ...canceled, adjustments: [anAdjustment(first.games[0], 'cancellation_fee', 3000)] };
  expect(standings(feedOf(SAT), withFee)).toEqual(['doubtful']);
});

test('a filled-in TBA and a new start arrive, and a typed level stays', () => {
  const open = edited(refreshed(empty(), feedOf(SAT, 'Otters vs TBA')), { assignmentLevel: 'JV' });
  expect(refreshed(open, feedOf(SUN)).games).toMatchObject([
    { startAt: iso(SUN), awayTeam: 'Kestrels', assignmentLevel: 'JV' },
  ]);
});

test('a typed game follows the feed that also holds it', () => {
  const game = typed({ location: 'By the weir' });
  const after = refreshed(
    empty([game]),
    feedOf(SAT, MATCH, 'LOCATION:Mill Pond'),
    feedOf(SUN, MATCH, 'LOCATION:Mill Pond'),
  );
  expect(after.games).toMatchObject([{ id: game.id, startAt: iso(SUN), fee: 6000, location: 'By the weir' }]);
});

test.each([
  ['by the official', edited(first, { status: 'postponed' }), SUN],
  ['by the assigner', refreshed(first, feedOf(SAT, `POSTPONED: ${MATCH}`)), SUN],
  ['by mistake', refreshed(first, feedOf(SAT, `POSTPONED: ${MATCH}`)), SAT],
])('a game postponed %s is scheduled again', (_, postponed, start) => {
  expect(postponed.games[0].status).toBe('postponed');
  expect(refreshed(postponed, feedOf(start)).games).toMatchObject([
    { status: 'scheduled', startAt: iso(start) },
  ]);
});

test.each([
  { location: 'North gate' },
  { startAt: iso(SUN) },
  { homeTeam: 'The Otters' },
  { status: 'canceled' },
])("the official's own edit %j is no change", (edit) =>
  expect(standings(feedOf(SAT, MATCH, 'LOCATION:Mill Pond'), edited(first, edit))).toEqual(['duplicate']),
);

test('a deleted game returns unticked, and one that left the feed is listed', () => {
  expect(standings(feedOf(SAT), withoutGames(first, [first.games[0].id]))).toEqual(['deleted']);
  expect(gamesGoneFrom(first.feeds[0], previewOf(calendarOf(), first, FEED), first.games)).toEqual(
    first.games,
  );
  expect(gamesGoneFrom(first.feeds[0], previewOf(feedOf(SUN), first, FEED), first.games)).toEqual([]);
});

test('a played game moves only if ticked, and stays played', () => {
  const played = edited(first, { status: 'completed' });
  expect(standings(feedOf(SUN), played)).toEqual(['doubtful']);
  expect(standings(feedOf(SAT, MATCH, 'STATUS:CANCELLED'), played)).toEqual(['duplicate']);
  expect(imported(feedOf(SUN), played, { ...FEED, isTicked: () => true }).games).toMatchObject([
    { status: 'completed', startAt: iso(SUN) },
  ]);
});

test('a game from version 1.0.0 is compared with its own values, and is then remembered', () => {
  const old = empty([
    typed({ source: 'feed', externalUid: 'a', location: 'Mill Pond, Rink B', assignmentLevel: 'JV' }),
  ]);
  const after = refreshed(old, feedOf(SUN, MATCH, 'LOCATION:Mill Pond'));
  expect(after.games).toMatchObject([
    { startAt: iso(SUN), location: 'Mill Pond, Rink B', assignmentLevel: 'JV' },
  ]);
  expect(refreshed(old, feedOf(SAT)).feeds[0].importedUids).toEqual(['a']);
});

test('a CSV moves a game by its number; without one the move is only offered', () => {
  const numbered = imported(csv('5,4/12/2127,1 PM,Otters,Kestrels'), empty());
  expect(standings(csv('5,4/19/2127,3 PM,Otters,Kestrels'), numbered, {})).toEqual(['changed']);
  expect(standings(csv(',4/12/2127,3 PM,Otters,Kestrels'), numbered, {})).toEqual(['doubtful']);
});

test("another league's or season's game 5 is another game", () => {
  const numbered = imported(csv('5,4/22/2127,1 PM,Otters,Kestrels'), empty());
  expect(standings(csv('5,4/22/2127,3 PM,Voles,Wrens'), numbered, {})).toEqual(['new']);
  expect(standings(csv('5,4/29/2127,1 PM,Otters,Wrens'), numbered, {})).toEqual(['new']);
  expect(standings(csv('5,4/22/2128,1 PM,Otters,Kestrels'), numbered, {})).toEqual(['new']);
});

test('numbers that all shift by one move no game', () => {
  const pair = (one: number) =>
    csv(`${one},4/22/2127,1 PM,Otters,Voles`, `${one + 1},4/22/2127,3 PM,Otters,Voles`);
  expect(standings(pair(2), imported(pair(1), empty()), {})).toEqual(['duplicate', 'duplicate']);
});

test('a file does not take a game from the feed that keeps it current', () => {
  const afterFile = imported(calendarOf(gameEvent('other', SAT, MATCH, 'LOCATION:4 Weir Road')), first);
  expect(afterFile.games).toEqual(first.games);
});

test('under one shared UID only the game that moved is changed', () => {
  const both = (second: string) =>
    calendarOf(gameEvent('a', second, 'Voles vs Wrens'), gameEvent('a', SAT, MATCH));
  const after = refreshed(empty(), both(SAT_LATER), both(SUN));
  expect(after.games.map(({ homeTeam, startAt }) => [homeTeam, startAt])).toEqual([
    ['Otters', iso(SAT)],
    ['Voles', iso(SUN)],
  ]);
});
