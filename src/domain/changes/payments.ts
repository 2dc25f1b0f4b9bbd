import type { ReceiptRecords } from '../receipts';
import type { Payment, Records } from '../records';
import { amend, upsert, without } from './lists';

function replacing<Item extends { id: string }>(items: Item[], old: Item[], saved: Item[]) {
  const dropped = new Set(old.map(({ id }) => id));
  for (const { id } of saved) dropped.delete(id);
  return upsert(dropped.size > 0 ? without(items, ({ id }) => dropped.has(id)) : items, saved);
}

/** The date, method and note of one share belong to its whole receipt. */
function withSharedDetails(payments: Payment[], lead: Payment | undefined) {
  if (!lead?.batchId) return payments;
  const { batchId, paidOn, method, note } = lead;
  return amend(
    payments,
    (share) =>
      share.batchId === batchId &&
      (share.paidOn !== paidOn || share.method !== method || share.note !== note),
    (share) => ({ ...share, paidOn, method, note }),
  );
}

/** Saves a receipt, or one share of it, in place of what it was before. */
export const withReceipt = (records: Records, receipt: ReceiptRecords, before?: ReceiptRecords): Records => ({
  ...records,
  payments: withSharedDetails(
    replacing(records.payments, before?.payments ?? [], receipt.payments),
    receipt.payments[0],
  ),
  adjustments: replacing(records.adjustments, before?.adjustments ?? [], receipt.adjustments),
});

export const withPayment = (records: Records, payment: Payment) =>
  withReceipt(records, { payments: [payment], adjustments: [] });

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
