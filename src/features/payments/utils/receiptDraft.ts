import * as v from 'valibot';
import { settle, type GameBalance } from '@/domain/balances';
import { sumOf } from '@/domain/sums';
import { optionalAmountInput, readOrNull } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import { amountToCover, splitPayment, type Claim } from '@/domain/splitPayment';
import { device } from '@/shared/config/device';
import { amountSchema, paymentSchema } from './paymentDraft';

const shareSchema = optionalAmountInput(device.groupingMark);

const problemIn = (typed = '') => v.safeParse(shareSchema, typed).issues?.[0].message;

export const receiptSchema = v.object({
  ...paymentSchema.entries,
  /** Until the user types an amount, it follows the ticked games. */
  amountTyped: v.boolean(),
  unticked: v.array(v.string()),
  typedShares: v.record(v.string(), v.optional(v.string())),
});

export type Choices = Pick<v.InferInput<typeof receiptSchema>, 'unticked' | 'typedShares'>;

function claimsOf(unpaid: GameBalance[], { unticked, typedShares }: Choices): Claim[] {
  return unpaid
    .filter(({ game }) => !unticked.includes(game.id))
    .map(({ game, balance }) => {
      const typed = typedShares[game.id];
      return {
        gameId: game.id,
        balance,
        fixed: typed === undefined ? undefined : (readOrNull(shareSchema, typed) ?? 0),
      };
    });
}

export const coveringAmount = (unpaid: GameBalance[], choices: Choices) =>
  amountDraft(amountToCover(claimsOf(unpaid, choices)));

/** What each game gets from the draft as it stands, and what the payer then still owes. */
export function planReceipt(unpaid: GameBalance[], amountText: string, choices: Choices) {
  const amount = readOrNull(amountSchema, amountText) ?? 0;
  const { shares, unplaced } = splitPayment(amount, claimsOf(unpaid, choices));
  const shareByGame = new Map(shares.map((share) => [share.gameId, share.amount]));
  const lines = unpaid.map((gameBalance) => {
    const share = shareByGame.get(gameBalance.game.id);
    const typed = choices.typedShares[gameBalance.game.id];
    const error = problemIn(typed);
    return { gameBalance, share, typed, error, ...settle(gameBalance.balance, share ?? 0) };
  });
  return {
    amount,
    amountError: problemIn(amountText),
    shares,
    unplaced,
    lines,
    balance: sumOf(lines, (line) => line.balance),
    over: sumOf(lines, (line) => line.over),
  };
}

export type ReceiptPlan = ReturnType<typeof planReceipt>;
