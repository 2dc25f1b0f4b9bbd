import type { Payment, Records } from '../records';
import type { Share } from '../splitPayment';
import { amend, upsert } from './lists';

export type PaymentDetails = Pick<Payment, 'paidOn' | 'method' | 'note'>;

export function withReceiptDetails(records: Records, batchId: string, details: PaymentDetails): Records {
  const { paidOn, method, note } = details;
  const payments = amend(
    records.payments,
    (payment) => payment.batchId === batchId,
    (share) => ({ ...share, paidOn, method, note }),
  );
  return { ...records, payments };
}

/** The date, method and note of one share belong to its whole receipt. */
export function withPayment(records: Records, payment: Payment): Records {
  const changed = { ...records, payments: upsert(records.payments, [payment]) };
  return payment.batchId === null ? changed : withReceiptDetails(changed, payment.batchId, payment);
}

export function withReceipt(
  records: Records,
  batchId: string,
  shares: Share[],
  details: PaymentDetails,
): Records {
  const { paidOn, method, note } = details;
  const paying = shares.filter(({ amount }) => amount > 0);
  const payments = paying.map(({ gameId, amount }, index): Payment => {
    return { id: `${batchId}-${index}`, gameId, amount, paidOn, method, note, batchId };
  });
  return { ...records, payments: [...withoutReceipt(records, batchId).payments, ...payments] };
}

/** A payment takes its adjustments along, except those of other games, which pass to another share. */
export function withoutPayments(records: Records, matches: (payment: Payment) => boolean): Records {
  const gone = new Map(records.payments.filter(matches).map((payment) => [payment.id, payment]));
  if (gone.size === 0) return records;
  const payments = records.payments.filter(({ id }) => !gone.has(id));
  const heirs = new Map(payments.flatMap(({ batchId, id }) => (batchId === null ? [] : [[batchId, id]])));
  const adjustments = records.adjustments.flatMap((adjustment) => {
    const owner = gone.get(adjustment.paymentId ?? '');
    if (!owner) return adjustment;
    const heir = owner.gameId !== adjustment.gameId && heirs.get(owner.batchId ?? '');
    return heir ? { ...adjustment, paymentId: heir } : [];
  });
  return { ...records, payments, adjustments };
}

export const withoutPayment = (records: Records, id: string) =>
  withoutPayments(records, (payment) => payment.id === id);

export const withoutReceipt = (records: Records, batchId: string) =>
  withoutPayments(records, (payment) => payment.batchId === batchId);
