import { isUnpaid, sumOf, type Account } from './accounts';
import { seasonHolds, type Season } from './season';
import { isAhead, wasPlayed } from './status';

export const inSeason = (accounts: Account[], season: Season) =>
  accounts.filter(({ month }) => seasonHolds(season, month));

export const totalEarned = (accounts: Account[]) => sumOf(accounts, ({ earned }) => earned);

/** Summed game by game: one game's overpayment never hides another's debt. */
export const totalOutstanding = (accounts: Account[]) => sumOf(accounts, ({ outstanding }) => outstanding);

/** These always satisfy: outstanding = earned - paid + overpaid + paidAhead + owedAhead. */
export function totalsOf(accounts: Account[]) {
  const ahead = accounts.filter(({ game }) => isAhead(game.status));
  return {
    earned: totalEarned(accounts),
    paid: sumOf(accounts, ({ paid }) => paid),
    outstanding: totalOutstanding(accounts),
    upcoming: sumOf(ahead, ({ upcoming }) => upcoming),
    overpaid: sumOf(accounts, ({ game, over }) => (wasPlayed(game.status) ? over : 0)),
    paidAhead: sumOf(ahead, ({ paid }) => paid),
    owedAhead: totalOutstanding(ahead),
  };
}

export const earnedByMonth = (accounts: Account[], season: Season) =>
  Array.from({ length: 12 }, (_, offset) => ({
    month: season + offset,
    earned: totalEarned(accounts.filter(({ month }) => month === season + offset)),
  }));

export const unpaidOutside = (accounts: Account[], season: Season) =>
  accounts.filter((account) => isUnpaid(account) && !seasonHolds(season, account.month));
