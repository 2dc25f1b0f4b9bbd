import * as v from 'valibot';
import type { GameBalance } from '@/domain/balances';
import { calendarDateOf } from '@/domain/calendar';
import type { PaymentDetails } from '@/domain/changes/payments';
import { amountInput, dateInput, lineInput } from '@/domain/inputs';
import { PAY_METHODS, type Payment } from '@/domain/records';
import { device } from '@/shared/config/device';
import { newId } from '@/shared/services/ids';
import { currentRecords } from '@/state/recordsStore';

export const detailsSchema = v.object({
  paidOn: dateInput,
  method: v.picklist(PAY_METHODS),
  note: lineInput,
});
export const amountSchema = amountInput(device.groupingMark);
export const paymentSchema = v.object({ amount: amountSchema, ...detailsSchema.entries });

export const detailsOf = ({ paidOn, method, note }: PaymentDetails) => ({ paidOn, method, note });

export const usualDetails = (): PaymentDetails => ({
  paidOn: calendarDateOf(new Date()),
  method: currentRecords().payments.at(-1)?.method ?? 'cash',
  note: '',
});

export const paymentInFull = ({ game, balance }: GameBalance): Payment => ({
  id: newId(),
  gameId: game.id,
  amount: balance,
  batchId: null,
  ...usualDetails(),
});

/** What to call one payment for several games. */
export const receiptNoun = ({ method }: PaymentDetails) => (method === 'check' ? 'check' : 'payment');
