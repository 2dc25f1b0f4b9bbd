import * as fc from 'fast-check';
import { aGame, anAdjustment, aPayment, owedGames, recordsWith } from '@testing/records';
import { balanceOf, balancesOf } from './balances';
import { withGameRules } from './changes/accept';
import { withGames } from './changes/games';
import { withoutPayment, withoutReceipt, withPayment, withReceipt } from './changes/payments';
import { balanceWithout, receiptRecordsOf, recordsFor } from './receipts';
import { amountToCover, AS_IT_IS, IF_OVER, IF_SHORT, splitPayment } from './splitPayment';
import { totalAmount } from './sums';
import { totalsOf } from './totals';

const DETAILS = { paidOn: '2027-01-05', method: 'check', note: '' };
const ledgerOf = (fees) => recordsWith({ games: owedGames(fees) });
const totals = (records) => totalsOf(balancesOf(records));
const amounts = (entries) => entries.map(({ amount }) => amount);
const claimsOn = (fees) => balancesOf(ledgerOf(fees)).map((gameBalance) => ({ gameBalance }));

/** Records the one check, or corrects it. */
function withCheck(records, amount, handling) {
  const before = receiptRecordsOf(records, 'check');
  const claims = balancesOf(records).map((held) => ({ gameBalance: balanceWithout(held, before) }));
  const shares = splitPayment(amount, claims, { ...AS_IT_IS, ...handling });
  return withReceipt(
    records,
    recordsFor(shares, DETAILS, { batchId: 'check', idStem: `${amount}`, before }),
    before,
  );
}

test('$500 for nine $60 games leaves $40, also when it corrects $450, and deleting it restores $540', () => {
  const nine = ledgerOf(Array(9).fill(6000));
  for (const paid of [withCheck(nine, 50_000), withCheck(withCheck(nine, 45_000), 50_000)]) {
    expect(amounts(paid.payments)).toEqual([...Array(8).fill(6000), 2000]);
    expect(totals(paid)).toMatchObject({ outstanding: 4000, overpaid: 0 });
    expect(totals(withoutReceipt(paid, 'check')).outstanding).toBe(54_000);
  }
});

test('$483 for seven $75 games deducts $6 from each, and deleting it restores $525', () => {
  const paid = withCheck(ledgerOf(Array(7).fill(7500)), 48_300, { ifShort: 'deduction' });
  expect([amounts(paid.payments), amounts(paid.adjustments)]).toEqual([
    Array(7).fill(6900),
    Array(7).fill(600),
  ]);
  expect(totals(paid)).toMatchObject({ outstanding: 0, earned: 48_300 });
  expect(totals(withoutReceipt(paid, 'check')).outstanding).toBe(52_500);
});

test('a deduction is spread by largest remainder', () => {
  const paid = withCheck(ledgerOf([4500, 6435, 2950]), 12_774, { ifShort: 'deduction' });
  expect(amounts(paid.adjustments)).toEqual([360, 515, 236]);
});

test('$185 for two $80 games is travel, or else overpays the last', () => {
  const two = ledgerOf([8000, 8000]);
  expect(totals(withCheck(two, 18_500, { ifOver: 'travel' }))).toMatchObject({ earned: 18_500, overpaid: 0 });
  expect(amounts(withCheck(two, 18_500).payments)).toEqual([8000, 10_500]);
});

test('a write-off counts only while the money stays unpaid', () => {
  const paid = withCheck(ledgerOf([6000]), 2500, { ifShort: 'write_off' });
  expect(totals(paid)).toMatchObject({ outstanding: 0, earned: 2500 });
  expect(totals(withPayment(paid, aPayment(paid.games[0], 3500)))).toMatchObject({
    earned: 6000,
    overpaid: 0,
  });
});

test('the write-off of a game that got no share lasts as long as any share of its check', () => {
  const paid = withCheck(ledgerOf([6000, 6000, 6000]), 12_000, { ifShort: 'write_off' });
  const oneGone = withoutPayment(paid, paid.payments[0].id);
  expect(totals(oneGone).outstanding).toBe(6000);
  expect(totals(withoutPayment(oneGone, paid.payments[1].id)).outstanding).toBe(18_000);
});

test('a cancellation fee is owed, earned once paid, and lost when the game is scheduled again', () => {
  const game = aGame({ status: 'canceled', fee: 7000 });
  const charged = recordsWith({ games: [game], adjustments: [anAdjustment(game, 'cancellation_fee', 3500)] });
  expect(totals(charged)).toMatchObject({ outstanding: 3500, earned: 0 });
  expect(totals(withCheck(charged, 3500))).toMatchObject({ outstanding: 0, earned: 3500 });
  const scheduled = withGames(charged, [{ ...game, status: 'scheduled' }]);
  expect(withGameRules(charged, scheduled, new Date()).adjustments).toEqual([]);
});

test('a game whose cancellation fee was written off is due its whole fee once it is scheduled again', () => {
  const game = aGame({ status: 'canceled', fee: 7000 });
  const adjustments = [anAdjustment(game, 'cancellation_fee', 3500), anAdjustment(game, 'write_off', 3500)];
  const givenUp = recordsWith({ games: [game], adjustments });
  const scheduled = withGames(givenUp, [{ ...game, status: 'scheduled' }]);
  expect(totals(withGameRules(givenUp, scheduled, new Date())).upcoming).toBe(7000);
});

test('a typed share stays, and the rest is worked out around it', () => {
  const [first, ...rest] = claimsOn([6000, 6000, 6000]);
  const typed = [{ ...first, fixed: 1000 }, ...rest];
  expect(amounts(splitPayment(10_000, typed))).toEqual([1000, 6000, 3000]);
  expect(amounts(splitPayment(10_000, typed, { ifShort: 'deduction' }))).toEqual([1000, 4500, 4500]);
  expect(amountToCover(typed)).toBe(13_000);
});

test('the shares add up to the amount, and a choice settles the difference to the cent', () => {
  const games = fc.array(fc.record({ fee: fc.nat(9000), writtenOff: fc.nat(3000), canceled: fc.boolean() }), {
    minLength: 1,
  });
  const handlings = fc.record({ ifShort: fc.constantFrom(...IF_SHORT), ifOver: fc.constantFrom(...IF_OVER) });
  const property = fc.property(
    fc.integer({ min: 1, max: 60_000 }),
    games,
    handlings,
    (amount, entries, handling) => {
      const claims = entries.map(({ fee, writtenOff, canceled }) => {
        const game = aGame({ fee, status: canceled ? 'canceled' : 'completed' });
        const adjustments = [
          anAdjustment(game, 'write_off', writtenOff),
          anAdjustment(game, 'cancellation_fee', fee),
        ];
        return { gameBalance: balanceOf(game, [], adjustments) };
      });
      const shares = splitPayment(amount, claims, handling);
      expect(totalAmount(shares)).toBe(amount);
      shares.forEach((share, index) => {
        const { game, adjustments } = claims[index].gameBalance;
        const after = balanceOf(game, [share], adjustments.concat(share.adjustment ?? []));
        expect(Number.isInteger(share.amount) && share.amount >= 0).toBe(true);
        if (handling.ifShort !== 'owed') expect(after.balance).toBe(0);
        if (handling.ifOver !== 'overpaid') expect(after.over).toBe(0);
      });
    },
  );
  fc.assert(property, { seed: 2, numRuns: 500 });
});
