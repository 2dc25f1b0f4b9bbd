import { countWhile, insertInOrder } from './changes/lists';
import { dueFor, type Due } from './due';
import { groupsOf } from './groups';
import type { Adjustment, Game, Payment, Records } from './records';
import { wasPlayed } from './status';
import { totalAmount } from './sums';

/** One game with its money worked out. Always derived from the records, never stored. */
export interface GameBalance extends Due {
  game: Game;
  startMs: number;
  payments: readonly Payment[];
  adjustments: readonly Adjustment[];
  paid: number;
  balance: number;
  over: number;
  earned: number;
  outstanding: number;
  upcoming: number;
}

const NONE: readonly never[] = [];

export function balanceOf(
  game: Game,
  payments: readonly Payment[],
  adjustments: readonly Adjustment[] = NONE,
): GameBalance {
  const paid = totalAmount(payments);
  const { due, steps } = dueFor(game, adjustments, paid);
  const balance = Math.max(0, due - paid);
  const played = wasPlayed(game.status);
  const canceled = game.status === 'canceled';
  const owedNow = played || canceled || paid > 0;
  return {
    game,
    startMs: Date.parse(game.startAt),
    payments,
    adjustments,
    due,
    steps,
    paid,
    balance,
    over: canceled ? 0 : Math.max(0, paid - due),
    earned: played ? due : canceled ? paid : 0,
    outstanding: owedNow ? balance : 0,
    upcoming: owedNow ? 0 : due,
  };
}

export const byGame = <Item extends { gameId: string }>(items: Item[]) =>
  groupsOf(items, ({ gameId }) => gameId);

export type MoneyRecords = Pick<Records, 'games' | 'payments' | 'adjustments'>;

const startsNoLater = (a: GameBalance, b: GameBalance) => a.startMs <= b.startMs;

/** Every game's balance, oldest first. Games that start together keep the order of the records. */
export function balancesOf(records: MoneyRecords): GameBalance[] {
  const payments = byGame(records.payments);
  const adjustments = byGame(records.adjustments);
  const balances: GameBalance[] = [];
  // Most games are entered in date order, and on Hermes a sort gains nothing from that.
  for (const game of records.games) {
    insertInOrder(
      balances,
      balanceOf(game, payments.get(game.id) ?? NONE, adjustments.get(game.id)),
      startsNoLater,
    );
  }
  return balances;
}

/** How many of the balances, which are oldest first, start before that moment. */
export const countBefore = (balances: GameBalance[], ms: number) =>
  countWhile(balances, ({ startMs }) => startMs < ms);

export const isUnpaid = ({ outstanding }: GameBalance) => outstanding > 0;

export type Standing =
  'notOwed' | 'overpaid' | 'owed' | 'upcoming' | 'paid' | 'writtenOff' | 'volunteer' | 'noFee';

export function standingOf({ game, due, steps, over, outstanding, upcoming }: GameBalance): Standing {
  if (over > 0) return 'overpaid';
  if (outstanding > 0) return 'owed';
  if (upcoming > 0) return 'upcoming';
  if (steps.write_off > 0) return 'writtenOff';
  if (due > 0) return 'paid';
  if (game.status === 'canceled' || steps.deduction > 0) return 'notOwed';
  return game.volunteer ? 'volunteer' : 'noFee';
}

/** How much less the game earns once it has the new status. */
export const earnedLostBy = ({ game, payments, adjustments, earned }: GameBalance, status: Game['status']) =>
  Math.max(0, earned - balanceOf({ ...game, status }, payments, adjustments).earned);
