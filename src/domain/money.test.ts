import * as fc from 'fast-check';
import { aGame, aPayment, recordsWith } from '@testing/records';
import { balanceOf, balancesOf, earnedLostBy, standingOf } from './balances';
import { debtorsIn, unpaidGamesOf } from './payers';
import { paidByMethod, receiptsFor } from './receipts';
import { GAME_STATUSES, PAY_METHODS } from './records';
import { amountToCover, splitPayment } from './splitPayment';
import { earnedByMonth, inSeason, totalsOf, unpaidOutside } from './totals';

const SEASON_2027 = 2027 * 12;
const at = (...parts) => new Date(...parts).toISOString();

test.each([
  ['completed', 2500, { earned: 6000, outstanding: 3500, upcoming: 0 }, 'owed'],
  ['suspended', 0, { earned: 6000, outstanding: 6000, upcoming: 0 }, 'owed'],
  ['completed', 6000, { earned: 6000, outstanding: 0, over: 0 }, 'paid'],
  ['completed', 8000, { earned: 6000, balance: 0, over: 2000 }, 'overpaid'],
  ['scheduled', 2500, { earned: 0, outstanding: 3500, upcoming: 0 }, 'owed'],
  ['postponed', 0, { earned: 0, outstanding: 0, upcoming: 6000, balance: 6000 }, 'upcoming'],
  ['canceled', 2500, { earned: 2500, outstanding: 0, upcoming: 0 }, 'notOwed'],
])('a %s $60 game paid %i cents', (status, paid, figures, standing) => {
  const game = aGame({ status });
  const gameBalance = balanceOf(game, paid ? [aPayment(game, paid)] : []);
  expect(gameBalance).toMatchObject(figures);
  expect(standingOf(gameBalance)).toBe(standing);
});

test('a game with no fee is not paid', () => {
  expect(standingOf(balanceOf(aGame({ fee: 0 }), []))).toBe('noFee');
  expect(standingOf(balanceOf(aGame({ fee: 0, volunteer: true }), []))).toBe('volunteer');
});

test('two $60 games paid $80 and $0 leave $60 outstanding and $20 over', () => {
  const games = [aGame({ status: 'completed' }), aGame({ status: 'completed' })];
  expect(totalsOf(balancesOf(recordsWith({ games, payments: [aPayment(games[0], 8000)] })))).toMatchObject({
    earned: 12000,
    paid: 8000,
    outstanding: 6000,
    overpaid: 2000,
  });
});

test('reopening a game loses its earnings, and completing a suspended one does not', () => {
  const gameBalance = balanceOf(aGame({ status: 'suspended' }), []);
  expect(earnedLostBy(gameBalance, 'scheduled')).toBe(6000);
  expect(earnedLostBy(gameBalance, 'completed')).toBe(0);
});

test('a game and its payments belong to the season of its local start', () => {
  const lastNight = aGame({ status: 'completed', startAt: at(2026, 11, 31, 23, 30) });
  const firstMorning = aGame({ status: 'completed', startAt: at(2027, 0, 1, 0, 30), fee: 4500 });
  const balances = balancesOf(
    recordsWith({
      games: [firstMorning, lastNight],
      payments: [aPayment(lastNight, 1000, { paidOn: '2027-01-15' })],
    }),
  );
  expect(totalsOf(inSeason(balances, SEASON_2027))).toMatchObject({ earned: 4500, paid: 0 });
  expect(earnedByMonth(balances, SEASON_2027)[0].earned).toBe(4500);
  expect(unpaidOutside(balances, SEASON_2027).map(({ outstanding }) => outstanding)).toEqual([5000]);
});

test('totals equal a naive recount', () => {
  const entry = fc.record({
    status: fc.constantFrom(...GAME_STATUSES),
    fee: fc.nat(20_000),
    paid: fc.array(fc.tuple(fc.integer({ min: 1, max: 12_000 }), fc.constantFrom(...PAY_METHODS)), {
      maxLength: 3,
    }),
  });
  const property = fc.property(fc.array(entry, { maxLength: 30 }), (entries) => {
    const naive = { earned: 0, paid: 0, outstanding: 0, upcoming: 0 };
    const [games, payments] = [[], []];
    for (const { status, fee, paid } of entries) {
      games.push(aGame({ status, fee }));
      payments.push(...paid.map(([amount, method]) => aPayment(games.at(-1), amount, { method })));
      const received = paid.reduce((sum, [amount]) => sum + amount, 0);
      naive.paid += received;
      if (status === 'canceled') naive.earned += received;
      else if (['scheduled', 'postponed'].includes(status) && received === 0) naive.upcoming += fee;
      else naive.outstanding += Math.max(0, fee - received);
      if (['completed', 'suspended'].includes(status)) naive.earned += fee;
    }
    const balances = balancesOf(recordsWith({ games, payments }));
    const totals = totalsOf(balances);
    expect(totals).toMatchObject(naive);
    expect(totals.earned - totals.paid + totals.overpaid + totals.paidAhead + totals.owedAhead).toBe(
      totals.outstanding,
    );
    expect(paidByMethod(balances).reduce((sum, { amount }) => sum + amount, 0)).toBe(naive.paid);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('payers match whatever their case, and are listed by amount owed', () => {
  const owed = (payer, day, fee = 6000) =>
    aGame({ status: 'completed', payer, fee, startAt: at(2027, 2, day, 22) });
  const balances = balancesOf(
    recordsWith({
      games: [
        owed(' metro', 1),
        owed('Metro', 5),
        owed('', 20, 500),
        owed('__proto__', 20, 900),
        aGame({ payer: 'Later' }),
      ],
      payments: [],
    }),
  );
  expect(debtorsIn(balances, '2027-03-31')).toEqual([
    { name: 'Metro', owed: 12000, gameCount: 2, daysWaiting: 30 },
    { name: '__proto__', owed: 900, gameCount: 1, daysWaiting: 11 },
    { name: '', owed: 500, gameCount: 1, daysWaiting: 11 },
  ]);
  expect(unpaidGamesOf(balances, 'METRO ')).toHaveLength(2);
});

const claims = (count) =>
  Array.from({ length: count }, (_, index) => ({ gameId: `${index}`, balance: 6000 }));
const amounts = ({ shares }) => shares.map(({ amount }) => amount);

test('a check fills games in order, and its excess goes on the last', () => {
  expect(amounts(splitPayment(50_000, claims(9)))).toEqual([...Array(8).fill(6000), 2000]);
  expect(amounts(splitPayment(20_000, claims(3)))).toEqual([6000, 6000, 8000]);
});

test('a typed share stays, and the rest is worked out around it', () => {
  const [first, ...rest] = claims(3);
  const typed = [{ ...first, fixed: 1000 }, ...rest];
  expect(amounts(splitPayment(10_000, typed))).toEqual([1000, 6000, 3000]);
  expect(amountToCover(typed)).toBe(13_000);
  expect(splitPayment(400, typed).unplaced).toBe(-600);
});

test('shares and what is unplaced always add up to the amount', () => {
  const claim = fc.record({
    gameId: fc.uuid(),
    balance: fc.nat(9000),
    fixed: fc.option(fc.nat(9000), { nil: undefined, freq: 2 }),
  });
  const property = fc.property(fc.nat(60_000), fc.array(claim), (amount, wanted) => {
    const split = splitPayment(amount, wanted);
    expect(amounts(split).reduce((sum, share) => sum + share, split.unplaced)).toBe(amount);
    expect(amounts(split).every((share) => share >= 0)).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('a check that spans seasons shows once, with the season’s share', () => {
  const [old, recent] = [aGame({ startAt: at(2026, 10, 1) }), aGame({ startAt: at(2027, 1, 1) })];
  const check = { batchId: 'check', paidOn: '2027-03-01' };
  const payments = [
    aPayment(old, 32_000, check),
    aPayment(recent, 18_000, check),
    aPayment(recent, 100, { paidOn: '2027-04-01' }),
  ];
  expect(
    receiptsFor(inSeason(balancesOf(recordsWith({ games: [old, recent], payments })), SEASON_2027), payments),
  ).toMatchObject([
    { amount: 100, wholeAmount: 100 },
    { amount: 18_000, wholeAmount: 50_000, games: [recent] },
  ]);
});
