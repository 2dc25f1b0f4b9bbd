import type { GameBalance } from '@/domain/balances';
import { withGames } from '@/domain/changes/games';
import { withPayerRenamed, withWriteOffs } from '@/domain/changes/payers';
import { withoutPayment, withoutReceipt, withReceipt } from '@/domain/changes/payments';
import type { ReceiptRecords } from '@/domain/receipts';
import type { Game } from '@/domain/records';
import { pluralize } from '@/domain/wording';
import { newId } from '@/shared/services/ids';
import { commit } from '../commit';

export interface ReceiptSave {
  receipt: ReceiptRecords;
  /** What it was, when it is being corrected. */
  before?: ReceiptRecords;
  completes: Game[];
}

export function saveReceipt({ receipt, before, completes }: ReceiptSave) {
  const completed = completes.map((game): Game => ({ ...game, status: 'completed' }));
  const also = completed.length > 0 ? `, ${pluralize(completed.length, 'game')} completed` : '';
  commit((records) => withReceipt(withGames(records, completed), receipt, before), {
    message: `Payment saved${also}`,
  });
}

export const deletePayment = (id: string) =>
  commit((records) => withoutPayment(records, id), { message: 'Payment deleted' });

export const deleteReceipt = (batchId: string) =>
  commit((records) => withoutReceipt(records, batchId), { message: 'Payment deleted' });

export const writeOff = (unpaid: GameBalance[]) =>
  commit((records) => withWriteOffs(records, unpaid, newId), {
    message: `${pluralize(unpaid.length, 'game')} written off`,
  });

export const renamePayer = (from: string, to: string) =>
  commit((records) => withPayerRenamed(records, from, to), { message: 'Payer renamed' });
