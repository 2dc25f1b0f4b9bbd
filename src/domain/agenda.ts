import type { Account } from './accounts';
import { startOfDayMs } from './calendar';
import type { Game } from './records';
import { wasPlayed } from './status';

export interface Gap {
  account: Account;
  missing: 'status' | 'fee';
}

export const lacksFee = (game: Game) => game.fee === 0 && !game.volunteer;

export function nextThreeGames(accounts: Account[], today: string): Account[] {
  const from = startOfDayMs(today);
  return accounts.filter(({ game, startMs }) => game.status === 'scheduled' && startMs >= from).slice(0, 3);
}

/** Games whose money is unknown until the official adds something, newest first. */
export function gapsIn(accounts: Account[], today: string): Gap[] {
  const from = startOfDayMs(today);
  const gaps: Gap[] = [];
  for (const account of accounts) {
    const { game, startMs } = account;
    if (game.status === 'scheduled' && startMs < from) gaps.push({ account, missing: 'status' });
    else if (wasPlayed(game.status) && lacksFee(game)) gaps.push({ account, missing: 'fee' });
  }
  return gaps.reverse();
}
