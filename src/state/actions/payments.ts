import { withGame } from '@/domain/changes/games';
import {
  withCheck,
  withCheckDetails,
  withoutCheck,
  withoutPayment,
  withPayment,
  type PaymentDetails,
} from '@/domain/changes/payments';
import type { Game, Payment } from '@/domain/records';
import type { Share } from '@/domain/splitPayment';
import { changeWithUndo } from '../undo';

const SAVED = 'Payment saved';

export const savePayment = (payment: Payment) =>
  changeWithUndo(SAVED, (records) => withPayment(records, payment));

export const saveGameWithPayment = (game: Game, payment: Payment) =>
  changeWithUndo('Game and payment saved', (records) =>
    withPayment(withGame(records, game, new Date()), payment),
  );

export const saveCheck = (batchId: string, shares: Share[], details: PaymentDetails) =>
  changeWithUndo(SAVED, (records) => withCheck(records, batchId, shares, details));

export const saveCheckDetails = (batchId: string, details: PaymentDetails) =>
  changeWithUndo(SAVED, (records) => withCheckDetails(records, batchId, details));

export const deletePayment = (id: string) =>
  changeWithUndo('Payment deleted', (records) => withoutPayment(records, id));

export const deleteCheck = (batchId: string) =>
  changeWithUndo('Payment deleted', (records) => withoutCheck(records, batchId));
