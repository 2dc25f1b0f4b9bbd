// What a payment form holds, and the games that it is about.
import * as v from 'valibot';
import type { GameBalance } from '@/domain/balances';
import { amountInput, dateInput, lineInput, optionalAmountInput, readOrNull } from '@/domain/inputs';
import type { ReceiptRecords } from '@/domain/receipts';
import { PAY_METHODS } from '@/domain/records';
import { IF_OVER, IF_SHORT, type Claim } from '@/domain/splitPayment';
import { device } from '@/shared/config/device';

export const amountSchema = amountInput(device.groupingMark);
export const shareSchema = optionalAmountInput(device.groupingMark);

export const receiptSchema = v.object({
  amount: amountSchema,
  paidOn: dateInput,
  method: v.picklist(PAY_METHODS),
  note: lineInput,
  ifShort: v.picklist(IF_SHORT),
  ifOver: v.picklist(IF_OVER),
  ticked: v.array(v.string()),
  /** Game ids and their texts. Pairs, since an id can be any text, `constructor` included. */
  typedShares: v.array(v.tuple([v.string(), v.string()])),
  /** A new amount follows the ticks, and a corrected one draws games in, until the user sets the other. */
  follower: v.picklist(['amount', 'ticks', 'neither']),
});

export type ReceiptDraft = v.InferInput<typeof receiptSchema>;

export interface Offer {
  /** As the game would stand without this receipt. */
  gameBalance: GameBalance;
  /** It has been played, so money from its payer is likely meant for it. */
  expected: boolean;
  /** Paying it marks it completed. */
  completes: boolean;
}

export interface ReceiptSource {
  offers: Offer[];
  opening: ReceiptDraft;
  batchId: string | null;
  idStem: string;
  before: ReceiptRecords;
}

export function claimsOf(offers: Offer[], draft: Pick<ReceiptDraft, 'ticked' | 'typedShares'>): Claim[] {
  const ticked = new Set(draft.ticked);
  const typedShares = new Map(draft.typedShares);
  return offers
    .filter(({ gameBalance }) => ticked.has(gameBalance.game.id))
    .map(({ gameBalance }) => {
      const typed = typedShares.get(gameBalance.game.id);
      return { gameBalance, fixed: typed === undefined ? undefined : (readOrNull(shareSchema, typed) ?? 0) };
    });
}
