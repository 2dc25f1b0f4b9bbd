// What a payment form would save as it stands, and where that leaves each game.
import isEqual from 'lodash/isEqual';
import * as v from 'valibot';
import { balanceOf, byGame } from '@/domain/balances';
import { readOrNull } from '@/domain/inputs';
import { recordsFor } from '@/domain/receipts';
import { amountToCover, differenceOf, splitPayment } from '@/domain/splitPayment';
import { sumOf, totalAmount } from '@/domain/sums';
import { amountSchema, claimsOf, shareSchema, type ReceiptDraft, type ReceiptSource } from './receiptDraft';

const problemIn = (typed = '') => v.safeParse(shareSchema, typed).issues?.[0].message;

const splitOf = ({ paidOn, method, note, follower, ...split }: ReceiptDraft) => split;

function tickedFor(amount: number, { offers }: ReceiptSource, draft: ReceiptDraft): string[] {
  if (draft.follower !== 'ticks' || draft.ifOver !== 'overpaid') return draft.ticked;
  const ticked = new Set(draft.ticked);
  let left = amount - amountToCover(claimsOf(offers, draft));
  for (const { gameBalance, expected } of offers) {
    if (left <= 0 || !expected || ticked.has(gameBalance.game.id)) continue;
    ticked.add(gameBalance.game.id);
    left -= gameBalance.balance;
  }
  return [...ticked];
}

export function planReceipt(source: ReceiptSource, draft: ReceiptDraft) {
  const { offers, opening, before } = source;
  const amount = readOrNull(amountSchema, draft.amount) ?? 0;
  // A correction to the date, method or note alone must not move a cent.
  const keepsSplit = before.payments.length > 0 && isEqual(splitOf(draft), splitOf(opening));
  const ticked = keepsSplit ? draft.ticked : tickedFor(amount, source, draft);
  const claims = claimsOf(offers, { ...draft, ticked });
  const { paidOn, method, note } = draft;
  const receipt = keepsSplit
    ? before
    : recordsFor(splitPayment(amount, claims, draft), { paidOn, method, note }, source);

  const [payments, adjustments] = [byGame(receipt.payments), byGame(receipt.adjustments)];
  const [tickedIds, typedShares] = [new Set(ticked), new Map(draft.typedShares)];
  const lines = offers.map(({ gameBalance, completes }) => {
    const { game } = gameBalance;
    const [paid, adjusted] = [payments.get(game.id) ?? [], adjustments.get(game.id) ?? []];
    const typed = typedShares.get(game.id);
    return {
      gameBalance,
      after: balanceOf(game, [...gameBalance.payments, ...paid], [...gameBalance.adjustments, ...adjusted]),
      ticked: tickedIds.has(game.id),
      share: totalAmount(paid),
      adjustment: adjusted[0],
      unmarked: completes,
      completes: completes && paid.length + adjusted.length > 0,
      typed,
      error: problemIn(typed),
    };
  });

  return {
    amount,
    amountError: problemIn(draft.amount),
    ticked,
    receipt,
    lines,
    difference: differenceOf(amount, claims),
    /** The balance of the ticked games, before this payment. */
    owed: sumOf(claims, ({ gameBalance }) => gameBalance.balance),
    balance: sumOf(lines, (line) => (line.ticked ? line.after.balance : line.after.outstanding)),
    over: sumOf(lines, ({ after }) => after.over),
  };
}

export type ReceiptPlan = ReturnType<typeof planReceipt>;
