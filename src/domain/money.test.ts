import * as fc from 'fast-check';
import { aGame, aPayment, recordsWith } from '@testing/records';
import { balanceOf, balancesOf, earnedLostBy, standingOf } from './balances';
import { daysWaiting, gamesOfPayers, payersToChase } from './payers';
import { paymentsFor, paymentsOfYear, receiptsIn, totalsByMethod, totalsByPayer } from './receipts';
import { GAME_STATUSES, PAY_METHODS } from './records';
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
    expect(totalsByMethod(paymentsFor(balances)).reduce((sum, { amount }) => sum + amount, 0)).toBe(
      naive.paid,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('payers match whatever their case, spacing, accents and punctuation, and are listed by amount owed', () => {
  const owed = (payer, day, fee = 6000) =>
    aGame({ status: 'completed', payer, fee, startAt: at(2027, 2, day, 22) });
  const balances = balancesOf(
    recordsWith({
      games: [
        owed(" st. mary's  ÉCOLE", 1),
        owed('St Mary’s Ecole', 5),
        owed('', 20, 500),
        owed('__proto__', 20, 900),
        aGame({ payer: 'Later', startAt: at(2027, 5, 1) }),
      ],
      payments: [],
    }),
  );
  const summaryOf = (payer) => ({
    name: payer.name,
    owed: payer.owed,
    gameCount: payer.unpaid.length,
    daysWaiting: daysWaiting(payer, '2027-03-31'),
  });
  expect(payersToChase(balances, Date.parse(at(2027, 2, 31))).map(summaryOf)).toEqual([
    { name: 'St Mary’s Ecole', owed: 12000, gameCount: 2, daysWaiting: 30 },
    { name: '__proto__', owed: 900, gameCount: 1, daysWaiting: 11 },
    { name: '', owed: 500, gameCount: 1, daysWaiting: 11 },
  ]);
  expect(gamesOfPayers(balances, ['ST.MARYS ecole '])).toHaveLength(2);
});

test('a January check for November’s games is January’s income, and shows once', () => {
  const [old, recent] = [
    aGame({ startAt: at(2026, 10, 1), payer: 'metro' }),
    aGame({ startAt: at(2027, 0, 2), payer: 'Metro' }),
  ];
  const check = { batchId: 'check', paidOn: '2027-01-05' };
  const payments = [
    aPayment(old, 32_000, check),
    aPayment(recent, 18_000, check),
    aPayment(old, 100, { paidOn: '2026-12-31' }),
  ];
  const balances = balancesOf(recordsWith({ games: [old, recent], payments }));
  expect(receiptsIn(paymentsOfYear(balances, 2027))).toMatchObject([
    { amount: 50_000, games: [old, recent] },
  ]);
  expect(totalsByPayer(paymentsOfYear(balances, 2027))).toEqual([{ name: 'Metro', amount: 50_000 }]);
  expect(receiptsIn(paymentsOfYear(balances, 2026))).toMatchObject([{ amount: 100 }]);
});
