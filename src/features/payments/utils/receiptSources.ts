// What each payment form opens with.
import type { GameBalance } from '@/domain/balances';
import { calendarDateOf } from '@/domain/calendar';
import { amountDraft, centsText } from '@/domain/numberText';
import { gamesOfPayers, startedButScheduled } from '@/domain/payers';
import { balanceWithout, paymentsFor, receiptRecordsOf, type ReceiptRecords } from '@/domain/receipts';
import type { PayMethod, Payment } from '@/domain/records';
import { amountToCover, IF_OVER, IF_SHORT, AS_IT_IS, splitPayment } from '@/domain/splitPayment';
import { isAhead } from '@/domain/status';
import { totalAmount } from '@/domain/sums';
import { newId } from '@/shared/services/ids';
import { currentBalances } from '@/state/balances';
import { currentRecords } from '@/state/recordsStore';
import { claimsOf, type Offer, type ReceiptDraft, type ReceiptSource } from './receiptDraft';

const idOf = ({ gameBalance }: Offer) => gameBalance.game.id;

function offerOf(gameBalance: GameBalance): Offer {
  const completes = startedButScheduled(gameBalance, Date.now());
  return { gameBalance, completes, expected: completes || !isAhead(gameBalance.game.status) };
}

/** Games with no payer have nothing in common, so each goes by its own payments. */
function lastMethodFor(games: GameBalance[]): PayMethod | undefined {
  const payers = games.map(({ game }) => game.payer).filter((payer) => payer.trim() !== '');
  let last: Payment | undefined;
  for (const { payment } of paymentsFor(
    payers.length > 0 ? gamesOfPayers(currentBalances(), payers) : games,
  )) {
    if (!last || payment.paidOn >= last.paidOn) last = payment;
  }
  return last?.method;
}

const lastMethodOfAll = () => currentRecords().payments.at(-1)?.method ?? 'cash';

function newReceipt(offers: Offer[], ticked: Offer[], method: PayMethod): Omit<ReceiptSource, 'batchId'> {
  const opening: ReceiptDraft = {
    amount: amountDraft(amountToCover(ticked)),
    paidOn: calendarDateOf(new Date()),
    method,
    note: '',
    ...AS_IT_IS,
    ticked: ticked.map(idOf),
    typedShares: [],
    follower: 'amount',
  };
  return { offers, opening, idStem: newId(), before: { payments: [], adjustments: [] } };
}

/** Only the shares that the usual split would not give count as typed, so the rest follow a new amount. */
function withOddSharesTyped(offers: Offer[], draft: ReceiptDraft, payments: Payment[]): ReceiptDraft {
  const saved = new Map(payments.map(({ gameId, amount }) => [gameId, amount]));
  const typedShares: ReceiptDraft['typedShares'] = [];
  while (typedShares.length < draft.ticked.length) {
    const shares = splitPayment(totalAmount(payments), claimsOf(offers, { ...draft, typedShares }), draft);
    const odd = shares.find(({ gameId, amount }) => amount !== (saved.get(gameId) ?? 0));
    if (!odd) break;
    typedShares.push([odd.gameId, centsText(saved.get(odd.gameId) ?? 0)]);
  }
  return { ...draft, typedShares };
}

function correction(offers: Offer[], before: ReceiptRecords, lead: Payment): ReceiptSource {
  const wasUsed = (choice: string) => before.adjustments.some(({ kind }) => kind === choice);
  const draft: ReceiptDraft = {
    amount: amountDraft(totalAmount(before.payments)),
    paidOn: lead.paidOn,
    method: lead.method,
    note: lead.note,
    ifShort: IF_SHORT.find(wasUsed) ?? AS_IT_IS.ifShort,
    ifOver: IF_OVER.find(wasUsed) ?? AS_IT_IS.ifOver,
    ticked: [...gameIdsIn(before)],
    typedShares: [],
    follower: 'ticks',
  };
  const opening = withOddSharesTyped(offers, draft, before.payments);
  return { offers, opening, batchId: lead.batchId, idStem: newId(), before };
}

const gameIdsIn = ({ payments, adjustments }: ReceiptRecords) =>
  new Set([...payments, ...adjustments].map(({ gameId }) => gameId));

export function paymentForGame(gameBalance: GameBalance, completes: boolean): ReceiptSource {
  const offers = [{ gameBalance, completes, expected: true }];
  const method = lastMethodFor([gameBalance]) ?? (completes ? 'cash' : lastMethodOfAll());
  return { ...newReceipt(offers, offers, method), batchId: null };
}

export function correctionOfPayment(gameBalance: GameBalance, payment: Payment): ReceiptSource {
  const before = {
    payments: [payment],
    adjustments: gameBalance.adjustments.filter(({ paymentId }) => paymentId === payment.id),
  };
  const offer = { gameBalance: balanceWithout(gameBalance, before), completes: false, expected: true };
  return correction([offer], before, payment);
}

/** Of a payer's games only the expected ones start ticked; games that the user chose all do. */
export function receiptForGames(games: GameBalance[], chosen: boolean): ReceiptSource {
  const offers = games.filter(({ balance }) => balance > 0).map(offerOf);
  const ticked = offers.filter(({ expected }) => chosen || expected);
  const source = newReceipt(offers, ticked, lastMethodFor(games) ?? lastMethodOfAll());
  return { ...source, batchId: source.idStem };
}

/** The receipt's own games, then its payers' other unpaid ones. */
export function correctionOfReceipt(batchId: string): ReceiptSource | undefined {
  const before = receiptRecordsOf(currentRecords(), batchId);
  const ids = gameIdsIn(before);
  const own = currentBalances().filter(({ game }) => ids.has(game.id));
  const others = gamesOfPayers(
    currentBalances(),
    own.map(({ game }) => game.payer),
  ).filter(({ game, balance }) => balance > 0 && !ids.has(game.id));
  // A game paid ahead is not completed by a correction to that payment.
  const ownOffers = own.map((held) => ({
    gameBalance: balanceWithout(held, before),
    completes: false,
    expected: true,
  }));
  return before.payments[0] && correction([...ownOffers, ...others.map(offerOf)], before, before.payments[0]);
}
