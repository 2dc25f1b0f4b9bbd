// A receipt is money as it arrived: a single payment, or all the shares of one check.
import orderBy from 'lodash/orderBy';
import { balanceOf, type GameBalance } from './balances';
import { compareDates } from './calendar';
import { PAY_METHODS, type Adjustment, type Game, type Payment, type Records } from './records';
import type { Share } from './splitPayment';
import { totalAmount } from './sums';
import { nameKey } from './wording';

export type PaymentDetails = Pick<Payment, 'paidOn' | 'method' | 'note'>;

/** A receipt's payments, and the adjustments made with them. */
export interface ReceiptRecords {
  payments: Payment[];
  adjustments: Adjustment[];
}

export interface Receipt {
  /** Any one of its payments; they share the date, method and note. */
  lead: Payment;
  games: Game[];
  amount: number;
}

export interface GamePayment {
  payment: Payment;
  game: Game;
}

export function receiptRecordsOf(
  records: Pick<Records, keyof ReceiptRecords>,
  batchId: string,
): ReceiptRecords {
  const payments = records.payments.filter((payment) => payment.batchId === batchId);
  const ids = new Set<string | null>(payments.map(({ id }) => id));
  return { payments, adjustments: records.adjustments.filter(({ paymentId }) => ids.has(paymentId)) };
}

/** The game as it would stand had the receipt never come. */
export function balanceWithout(gameBalance: GameBalance, receipt: ReceiptRecords): GameBalance {
  const payments = gameBalance.payments.filter((payment) => !receipt.payments.includes(payment));
  const adjustments = gameBalance.adjustments.filter((held) => !receipt.adjustments.includes(held));
  return balanceOf(gameBalance.game, payments, adjustments);
}

interface Identity {
  batchId: string | null;
  /** New records take their ids from it. */
  idStem: string;
  /** When a receipt is corrected, each game's records keep their ids and notes. */
  before: ReceiptRecords;
}

export function recordsFor(shares: Share[], details: PaymentDetails, identity: Identity): ReceiptRecords {
  const { batchId, idStem, before } = identity;
  const paymentIds = new Map(before.payments.map(({ gameId, id }) => [gameId, id]));
  const earlier = new Map(before.adjustments.map((adjustment) => [adjustment.gameId, adjustment]));
  const payments = new Map<string, Payment>();
  shares.forEach(({ gameId, amount }, index) => {
    const id = paymentIds.get(gameId) ?? `${idStem}-${index}`;
    if (amount > 0) payments.set(gameId, { id, gameId, amount, ...details, batchId });
  });
  const [lead] = payments.values();
  const adjustments = shares.flatMap(({ gameId, adjustment }, index): Adjustment[] => {
    if (!adjustment || !lead) return [];
    const { id = `${idStem}-${index}`, note = '' } = earlier.get(gameId) ?? {};
    return [{ id, gameId, ...adjustment, note, paymentId: (payments.get(gameId) ?? lead).id }];
  });
  return { payments: [...payments.values()], adjustments };
}

export function paymentsFor(balances: GameBalance[], wanted: (payment: Payment) => boolean = () => true) {
  const found: GamePayment[] = [];
  for (const { game, payments } of balances) {
    for (const payment of payments) if (wanted(payment)) found.push({ payment, game });
  }
  return found;
}

/** By the date paid, whichever season the game was in. */
export function paymentsOfYear(balances: GameBalance[], year: number) {
  const prefix = `${year}-`;
  return paymentsFor(balances, ({ paidOn }) => paidOn.startsWith(prefix));
}

/** Newest first. */
export function receiptsIn(payments: GamePayment[]): Receipt[] {
  const receipts = new Map<string | Payment, Receipt>();
  for (const { payment, game } of payments) {
    const key = payment.batchId ?? payment;
    const receipt = receipts.get(key) ?? { lead: payment, games: [], amount: 0 };
    receipts.set(key, receipt);
    receipt.games.push(game);
    receipt.amount += payment.amount;
  }
  return [...receipts.values()].reverse().sort((a, b) => compareDates(b.lead.paidOn, a.lead.paidOn));
}

export const totalsByMethod = (payments: GamePayment[]) =>
  PAY_METHODS.map((method) => ({
    method,
    amount: totalAmount(
      payments.map(({ payment }) => payment).filter((payment) => payment.method === method),
    ),
  })).filter(({ amount }) => amount > 0);

/** Largest first, each payer spelled as on its newest game. */
export function totalsByPayer(payments: GamePayment[]) {
  const totals = new Map<string, { name: string; amount: number }>();
  for (const { payment, game } of payments) {
    const key = nameKey(game.payer);
    totals.set(key, { name: game.payer.trim(), amount: (totals.get(key)?.amount ?? 0) + payment.amount });
  }
  return orderBy([...totals.values()], 'amount', 'desc');
}
