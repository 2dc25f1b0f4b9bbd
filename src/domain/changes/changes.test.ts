import {
  aCrewMember,
  aGame,
  anExpense,
  aPayment,
  aReview,
  AT_FREE_LIMIT,
  aTrip,
  daysFromNow,
  PRO,
  recordsWith,
} from '@testing/records';
import { localMoment } from '../calendar';
import { hasPro } from '../freeLimit';
import { GAME_STATUSES } from '../records';
import { sheetStatuses } from '../status';
import { withGameRules } from './accept';
import { withoutCrewMember } from './crew';
import { withGames, withoutGames } from './games';
import { withPayment } from './payments';
import { emptied, restoredFrom, undoneTo } from './wholeLedger';

const now = new Date();
const withGame = (records, ...games) => withGameRules(records, withGames(records, games), now);
const ALLOWED = {
  scheduled: 'scheduled completed postponed suspended canceled',
  postponed: 'scheduled postponed canceled',
  suspended: 'scheduled completed suspended',
  completed: 'scheduled completed',
  canceled: 'scheduled canceled',
};

test.each(GAME_STATUSES.flatMap((from) => GAME_STATUSES.map((to) => [from, to])))(
  '%s to %s follows the status table',
  (from, status) => {
    const game = aGame({ status: from });
    const change = () =>
      withGame(recordsWith({ games: [game] }), { ...game, status, startAt: daysFromNow(3) });
    if (ALLOWED[from].includes(status)) expect(change().games[0].status).toBe(status);
    else expect(change).toThrow(/cannot be/);
  },
);

test('the sheet does not reopen a completed game', () => expect(sheetStatuses('completed')).toEqual([]));

test('a postponed game needs a new date', () => {
  const game = aGame({ status: 'postponed', startAt: daysFromNow(-1) });
  expect(() => withGame(recordsWith({ games: [game] }), { ...game, status: 'scheduled' })).toThrow(
    /new date/,
  );
});

test('a sixth completion needs Pro, but a counted game and other edits never do', () => {
  const [fresh, counted] = [aGame(), aGame({ countsTowardFree: true })];
  const records = recordsWith({ games: [fresh, counted], entitlement: AT_FREE_LIMIT });
  expect(() => withGame(records, { ...fresh, status: 'completed' })).toThrow(/Pro/);
  expect(() => withGame(records, aGame({ status: 'completed' }))).toThrow(/Pro/);
  expect(withGame(records, { ...fresh, status: 'suspended' }).entitlement.freeGamesUsed).toBe(5);
  expect(withGame(records, { ...counted, status: 'completed' }).entitlement.freeGamesUsed).toBe(5);
  expect(
    withGame({ ...records, entitlement: { ...PRO, freeGamesUsed: 5 } }, { ...fresh, status: 'completed' })
      .games[0].status,
  ).toBe('completed');
});

test('several games are completed together or not at all', () => {
  const games = [aGame(), aGame(), aGame()];
  const records = recordsWith({ games, entitlement: { ...AT_FREE_LIMIT, freeGamesUsed: 3 } });
  const completed = games.map((game) => ({ ...game, status: 'completed' }));
  expect(() => withGame(records, ...completed)).toThrow(/Pro/);
  expect(withGame(records, ...completed.slice(1)).entitlement.freeGamesUsed).toBe(5);
});

test('only Undo hands a free game back, and no game uses two slots', () => {
  const game = aGame();
  const before = recordsWith({ games: [game] });
  const completed = withGame(before, { ...game, status: 'completed' });
  expect(undoneTo(completed, before)).toEqual(before);
  const again = withGame(withGame(completed, game), { ...game, status: 'completed' });
  for (const records of [
    again,
    withoutGames(again, [game.id]),
    emptied(again),
    restoredFrom(again, recordsWith()),
  ]) {
    expect(records.entitlement.freeGamesUsed).toBe(1);
  }
});

test('a restore counts the backup’s completed games and grants no Pro', () => {
  const backup = recordsWith({ games: [aGame({ status: 'completed' })], entitlement: PRO });
  expect(restoredFrom(recordsWith(), backup).entitlement).toMatchObject({ isPro: false, freeGamesUsed: 1 });
});

test('cached Pro is honored for 7 days past its expiry', () => {
  expect([-6.9, -7.1].map((days) => hasPro({ ...PRO, expiresAt: daysFromNow(days) }, Date.now()))).toEqual([
    true,
    false,
  ]);
});

test('a deleted game takes its payments, mileage and review, and leaves its expenses', () => {
  const game = aGame({ status: 'completed' });
  const expense = anExpense({ gameId: game.id });
  const records = recordsWith({
    games: [game],
    payments: [aPayment(game, 100)],
    mileage: [aTrip({ gameId: game.id })],
    reviews: [aReview(game)],
    expenses: [expense],
  });
  expect(withoutGames(records, [game.id])).toEqual(recordsWith({ expenses: [{ ...expense, gameId: null }] }));
});

test('a deleted crew member leaves no id behind', () => {
  const [gone, kept] = [aCrewMember(), aCrewMember()];
  const records = withoutCrewMember(
    recordsWith({ crew: [gone, kept], games: [aGame({ crewIds: [gone.id, kept.id] })] }),
    gone.id,
  );
  expect([records.crew, records.games[0].crewIds]).toEqual([[kept], [kept.id]]);
});

test('editing one share changes its own amount and the whole check’s details', () => {
  const games = [aGame(), aGame()];
  const payments = games.map((game) => aPayment(game, 6000, { batchId: 'check' }));
  const edited = withPayment(recordsWith({ games, payments }), {
    ...payments[0],
    amount: 100,
    method: 'check',
    note: '1042',
  });
  expect(edited.payments).toMatchObject([
    { amount: 100, method: 'check', note: '1042' },
    { amount: 6000, method: 'check', note: '1042' },
  ]);
});

describe('a game that moves', () => {
  const at = (date, time) => localMoment(date, time).toISOString();
  const [game, other] = [1, 2].map(() => aGame({ startAt: at('2026-12-31', '23:30') }));
  const mileage = [
    aTrip({ gameId: game.id, date: '2026-12-31' }),
    aTrip({ gameId: game.id, date: '2026-12-30' }),
    aTrip({ gameId: other.id, date: '2026-12-31' }),
    aTrip({ date: '2026-12-31' }),
  ];
  const records = recordsWith({ games: [game, other], mileage });

  test('takes along its trips of that day, and no others', () => {
    const moved = withGame(records, { ...game, startAt: at('2027-01-02', '00:15') });
    expect(moved.mileage).toEqual([{ ...mileage[0], date: '2027-01-02' }, ...mileage.slice(1)]);
  });

  test('takes them along when it comes back from a postponement', () => {
    const postponed = withGame(records, { ...game, status: 'postponed' });
    const startAt = at('2027-02-01', '18:00');
    const rescheduled = withGame(postponed, { ...postponed.games[0], status: 'scheduled', startAt });
    expect(rescheduled.mileage[0].date).toBe('2027-02-01');
  });

  test('to be resumed leaves the trip that was driven', () => {
    const suspended = recordsWith({ games: [{ ...game, status: 'suspended' }, other], mileage });
    expect(withGame(suspended, { ...game, startAt: daysFromNow(400) }).mileage).toBe(mileage);
  });

  test('within its day leaves the trips unsaved', () =>
    expect(withGame(records, { ...game, startAt: at('2026-12-31', '00:30') }).mileage).toBe(mileage));
});
