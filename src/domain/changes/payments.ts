import type { Payment, Records } from '../records';
import { Refusal } from '../refusal';
import type { Share } from '../splitPayment';
import { amend, byId, upsert, without } from './lists';

export type PaymentDetails = Pick<Payment, 'paidOn' | 'method' | 'note'>;

function requireGame({ games }: Records, gameId: string) {
  if (!byId(games, gameId)) throw new Refusal('That game no longer exists.');
}

export function withCheckDetails(records: Records, batchId: string, details: PaymentDetails): Records {
  const { paidOn, method, note } = details;
  const payments = amend(
    records.payments,
    (payment) => payment.batchId === batchId,
    (share) => ({ ...share, paidOn, method, note }),
  );
  return { ...records, payments };
}

/** The date, method and note of one share belong to its whole check. */
export function withPayment(records: Records, payment: Payment): Records {
  requireGame(records, payment.gameId);
  const changed = { ...records, payments: upsert(records.payments, payment) };
  return payment.batchId === null ? changed : withCheckDetails(changed, payment.batchId, payment);
}

export function withCheck(
  records: Records,
  batchId: string,
  shares: Share[],
  details: PaymentDetails,
): Records {
  const { paidOn, method, note } = details;
  const paying = shares.filter(({ amount }) => amount > 0);
  const payments = paying.map(({ gameId, amount }, place): Payment => {
    requireGame(records, gameId);
    return { id: `${batchId}-${place}`, gameId, amount, paidOn, method, note, batchId };
  });
  return { ...records, payments: [...withoutCheck(records, batchId).payments, ...payments] };
}

export const withoutPayment = (records: Records, id: string): Records => ({
  ...records,
  payments: without(records.payments, (payment) => payment.id === id),
});

export const withoutCheck = (records: Records, batchId: string): Records => ({
  ...records,
  payments: without(records.payments, (payment) => payment.batchId === batchId),
});
