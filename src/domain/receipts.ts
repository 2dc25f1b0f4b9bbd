import groupBy from 'lodash/groupBy';
import { type GameBalance } from './balances';
import { totalAmount } from './sums';
import { compareDates } from './calendar';
import { PAY_METHODS, type Game, type Payment } from './records';

/** Money as it arrived: a single payment, or all the shares of one check. */
export interface Receipt {
  /** Any one of its payments; they share the date, method and note. */
  lead: Payment;
  games: Game[];
  /** The part that went to the games in view. */
  amount: number;
  wholeAmount: number;
}

export const sharesOf = (payments: Payment[], batchId: string) =>
  payments.filter((payment) => payment.batchId === batchId);

/** What was received for the given games, newest first. */
export function receiptsFor(balances: GameBalance[], allPayments: Payment[]): Receipt[] {
  const games = new Map(balances.map(({ game }) => [game.id, game]));
  const receipts = new Map<string | Payment, Receipt>();
  for (const payment of allPayments) {
    const game = games.get(payment.gameId);
    if (!game && payment.batchId === null) continue;
    const key = payment.batchId ?? payment;
    const receipt = receipts.get(key) ?? { lead: payment, games: [], amount: 0, wholeAmount: 0 };
    receipts.set(key, receipt);
    receipt.wholeAmount += payment.amount;
    if (game) {
      receipt.games.push(game);
      receipt.amount += payment.amount;
    }
  }
  return [...receipts.values()]
    .filter(({ amount }) => amount > 0)
    .reverse()
    .sort((a, b) => compareDates(b.lead.paidOn, a.lead.paidOn));
}

export function paidByMethod(balances: GameBalance[]) {
  const byMethod = groupBy(
    balances.flatMap(({ payments }) => payments),
    'method',
  );
  return PAY_METHODS.map((method) => ({ method, amount: totalAmount(byMethod[method] ?? []) })).filter(
    ({ amount }) => amount > 0,
  );
}
