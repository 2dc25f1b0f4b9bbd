import { countBefore, isUnpaid, type GameBalance } from './balances';
import { startOfMonthMs } from './calendar';
import { sumOf } from './sums';
import type { Season } from './season';
import { isAhead, wasPlayed } from './status';

const inMonths = (balances: GameBalance[], first: number, count: number) =>
  balances.slice(
    countBefore(balances, startOfMonthMs(first)),
    countBefore(balances, startOfMonthMs(first + count)),
  );

/** `balances` are oldest first. */
export const inSeason = (balances: GameBalance[], season: Season) => inMonths(balances, season, 12);

export const totalEarned = (balances: GameBalance[]) => sumOf(balances, ({ earned }) => earned);

/** Summed game by game: one game's overpayment never hides another's debt. */
export const totalOutstanding = (balances: GameBalance[]) =>
  sumOf(balances, ({ outstanding }) => outstanding);

/**
 * These always satisfy:
 * earned = fees + travel + bonus - deductions - writeOffs + paidForCanceled, and
 * outstanding = earned - paid + overpaid + paidAhead + owedAhead + owedForCanceled.
 */
export function totalsOf(balances: GameBalance[]) {
  const played = balances.filter(({ game }) => wasPlayed(game.status));
  const ahead = balances.filter(({ game }) => isAhead(game.status));
  const canceled = balances.filter(({ game }) => game.status === 'canceled');
  const adjusted = played.filter(({ adjustments }) => adjustments.length > 0);
  return {
    fees: sumOf(played, ({ game }) => game.fee),
    travel: sumOf(adjusted, ({ steps }) => steps.travel),
    bonus: sumOf(adjusted, ({ steps }) => steps.bonus),
    deductions: sumOf(adjusted, ({ steps }) => steps.deduction),
    writeOffs: sumOf(adjusted, ({ steps }) => steps.write_off),
    paidForCanceled: totalEarned(canceled),
    earned: totalEarned(balances),
    paid: sumOf(balances, ({ paid }) => paid),
    outstanding: totalOutstanding(balances),
    upcoming: sumOf(ahead, ({ upcoming }) => upcoming),
    overpaid: sumOf(played, ({ over }) => over),
    paidAhead: sumOf(ahead, ({ paid }) => paid),
    owedAhead: totalOutstanding(ahead),
    owedForCanceled: totalOutstanding(canceled),
  };
}

export type Totals = ReturnType<typeof totalsOf>;

export const earnedByMonth = (balances: GameBalance[], season: Season) =>
  Array.from({ length: 12 }, (_, offset) => ({
    month: season + offset,
    earned: totalEarned(inMonths(balances, season + offset, 1)),
  }));

export function unpaidOutside(balances: GameBalance[], season: Season) {
  const unpaid = balances.filter(isUnpaid);
  const inside = new Set(inSeason(unpaid, season));
  return unpaid.filter((gameBalance) => !inside.has(gameBalance));
}
