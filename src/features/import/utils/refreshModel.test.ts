// An assigner and an official change a season by turns. After each refresh the two must agree.
import { aFeed, calendarOf, gameEvent } from '@testing/feedServer';
import { changed, imported, previewOf } from '@testing/importing';
import { aPayment, recordsWith } from '@testing/records';
import * as fc from 'fast-check';
import { HOUR_MS } from '@/domain/calendar';
import { withGames } from '@/domain/changes/games';
import { startsTicked } from './preview';

const FEED = { feedId: 'feed' };
const COUNT = 6;
const OPENING = Date.UTC(2127, 3, 1, 15);

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('move', 'retitle', 'cancel', 'renumber', 'shiftNumbers', 'edit', 'pay', 'refresh'),
    which: fc.nat(COUNT - 1),
    amount: fc.integer({ min: 1, max: 400 }),
  }),
  { maxLength: 40, size: 'max' },
);

function play(list) {
  let lastNumber = 0;
  const season = Array.from({ length: COUNT }, (_, index) => ({
    number: ++lastNumber,
    // Each has hours of its own, so no two ever start together.
    hour: index,
    home: `Hosts ${index}`,
    away: index % 2 ? 'TBA' : 'Kestrels',
    canceled: false,
    own: { location: 'Mill Pond', assignmentLevel: '', fee: 0 },
    paid: 0,
    since: new Set(),
  }));
  const startOf = ({ hour }) => new Date(OPENING + hour * HOUR_MS).toISOString();
  const feed = () =>
    calendarOf(
      ...season.map((game) =>
        gameEvent(
          String(game.number),
          startOf(game).replace(/[-:]|\.000/g, ''),
          `${game.home} vs ${game.away}`,
          'LOCATION:Mill Pond',
          `STATUS:${game.canceled ? 'CANCELLED' : 'CONFIRMED'}`,
        ),
      ),
    );
  let records = imported(feed(), recordsWith({ feeds: [aFeed()] }), FEED);
  const ids = records.games.map(({ id }) => id);

  function refresh() {
    records = imported(feed(), records, { ...FEED, isTicked: (line) => startsTicked(line) || !!line.update });
    expect(records.games).toMatchObject(
      season.map((game, index) => ({
        ...game.own,
        id: ids[index],
        startAt: startOf(game),
        homeTeam: game.home,
        awayTeam: game.away,
        status: game.canceled ? 'canceled' : 'scheduled',
      })),
    );
    const paidFor = (id) =>
      records.payments.reduce((sum, { gameId, amount }) => sum + (gameId === id ? amount : 0), 0);
    expect(ids.map(paidFor)).toEqual(season.map(({ paid }) => paid));
    expect(previewOf(feed(), records, FEED).filter(({ standing }) => standing !== 'duplicate')).toEqual([]);
    for (const game of season) game.since.clear();
  }

  // A game that gets a new number, start and title at once has nothing left to be known by.
  function assign(games, trait, change) {
    if (games.some(({ since }) => since.size === 2 && !since.has(trait))) refresh();
    for (const game of games) game.since.add(trait);
    games.forEach(change);
  }

  for (const { kind, which, amount } of list) {
    const game = season[which];
    if (kind === 'move') assign([game], 'start', () => (game.hour = which + amount * COUNT));
    if (kind === 'retitle') assign([game], 'title', () => (game.away = `Visitors ${amount}`));
    if (kind === 'cancel') game.canceled = !game.canceled;
    if (kind === 'renumber') assign([game], 'number', () => (game.number = ++lastNumber));
    if (kind === 'shiftNumbers')
      assign(season, 'number', (each) => (lastNumber = Math.max(lastNumber, ++each.number)));
    if (kind === 'refresh') refresh();
    if (kind === 'edit') {
      game.own = { location: `Gate ${amount}`, assignmentLevel: `Grade ${amount}`, fee: amount * 100 };
      records = changed(records, withGames(records, [{ ...records.games[which], ...game.own }]));
    }
    if (kind === 'pay') {
      game.paid += amount;
      records = changed(records, {
        ...records,
        payments: [...records.payments, aPayment(records.games[which], amount)],
      });
    }
  }
  refresh();
}

test("every assignment exists once, at its time, with its money and the official's edits", () =>
  fc.assert(fc.property(steps, play), { seed: 2127, numRuns: Number(process.env.REFRESH_RUNS ?? 60) }));
