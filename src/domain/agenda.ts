import { countBefore, type GameBalance } from './balances';
import { DAY_MS, startOfDayMs } from './calendar';
import type { Game } from './records';
import { wasPlayed } from './status';

export interface Gap {
  gameBalance: GameBalance;
  missing: 'status' | 'fee' | 'date';
}

const POSTPONED_TOO_LONG_MS = 14 * DAY_MS;

export const lacksFee = (game: Game) => game.fee === 0 && !game.volunteer;

export function nextThreeGames(balances: GameBalance[], today: string): GameBalance[] {
  const ahead = balances.slice(countBefore(balances, startOfDayMs(today)));
  return ahead.filter(({ game }) => game.status === 'scheduled').slice(0, 3);
}

const calledOffMs = (game: Game) => Date.parse(game.postponedFrom ?? game.startAt);

/** Games whose money is unknown until the official adds something, newest first. */
export function gapsIn(balances: GameBalance[], today: string): Gap[] {
  const from = startOfDayMs(today);
  const gaps: Gap[] = [];
  for (const gameBalance of balances) {
    // Nearly every game has earned its fee, and Home asks after each change.
    if (gameBalance.earned > 0 && gameBalance.adjustments.length === 0) continue;
    const { game, startMs } = gameBalance;
    if (game.status === 'scheduled' && startMs < from) gaps.push({ gameBalance, missing: 'status' });
    else if (wasPlayed(game.status) && lacksFee(game)) gaps.push({ gameBalance, missing: 'fee' });
    else if (game.status === 'postponed' && calledOffMs(game) < from - POSTPONED_TOO_LONG_MS)
      gaps.push({ gameBalance, missing: 'date' });
  }
  return gaps.reverse();
}
