import { withGames } from '@/domain/changes/games';
import {
  withReceipt,
  withReceiptDetails,
  withoutReceipt,
  withoutPayment,
  withPayment,
  type PaymentDetails,
} from '@/domain/changes/payments';
import type { Game, Payment } from '@/domain/records';
import type { Share } from '@/domain/splitPayment';
import { commit } from '../commit';

const SAVED = 'Payment saved';

export const savePayment = (payment: Payment) =>
  commit((records) => withPayment(records, payment), { message: SAVED });

export const saveGameWithPayment = (game: Game, payment: Payment) =>
  commit((records) => withPayment(withGames(records, [game]), payment), {
    message: 'Game and payment saved',
  });

export const saveReceipt = (batchId: string, shares: Share[], details: PaymentDetails) =>
  commit((records) => withReceipt(records, batchId, shares, details), { message: SAVED });

export const saveReceiptDetails = (batchId: string, details: PaymentDetails) =>
  commit((records) => withReceiptDetails(records, batchId, details), { message: SAVED });

export const deletePayment = (id: string) =>
  commit((records) => withoutPayment(records, id), { message: 'Payment deleted' });

export const deleteReceipt = (batchId: string) =>
  commit((records) => withoutReceipt(records, batchId), { message: 'Payment deleted' });
