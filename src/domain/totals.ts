import { isUnpaid, type GameBalance } from './balances';
import { sumOf } from './sums';
import { seasonHolds, type Season } from './season';
import { isAhead, wasPlayed } from './status';

export const inSeason = (balances: GameBalance[], season: Season) =>
  balances.filter(({ month }) => seasonHolds(season, month));

export const totalEarned = (balances: GameBalance[]) => sumOf(balances, ({ earned }) => earned);

/** Summed game by game: one game's overpayment never hides another's debt. */
export const totalOutstanding = (balances: GameBalance[]) =>
  sumOf(balances, ({ outstanding }) => outstanding);

/** These always satisfy: outstanding = earned - paid + overpaid + paidAhead + owedAhead. */
export function totalsOf(balances: GameBalance[]) {
  const ahead = balances.filter(({ game }) => isAhead(game.status));
  return {
    earned: totalEarned(balances),
    paid: sumOf(balances, ({ paid }) => paid),
    outstanding: totalOutstanding(balances),
    upcoming: sumOf(ahead, ({ upcoming }) => upcoming),
    overpaid: sumOf(balances, ({ game, over }) => (wasPlayed(game.status) ? over : 0)),
    paidAhead: sumOf(ahead, ({ paid }) => paid),
    owedAhead: totalOutstanding(ahead),
  };
}

export const earnedByMonth = (balances: GameBalance[], season: Season) =>
  Array.from({ length: 12 }, (_, offset) => ({
    month: season + offset,
    earned: totalEarned(balances.filter(({ month }) => month === season + offset)),
  }));

export const unpaidOutside = (balances: GameBalance[], season: Season) =>
  balances.filter((gameBalance) => isUnpaid(gameBalance) && !seasonHolds(season, gameBalance.month));
