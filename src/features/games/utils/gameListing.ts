import groupBy from 'lodash/groupBy';
import { isUnpaid, type GameBalance } from '@/domain/balances';
import { startOfDayMs } from '@/domain/calendar';
import type { Game, GameStatus, SportCode } from '@/domain/records';
import { totalOutstanding } from '@/domain/totals';
import { nameKey } from '@/domain/wording';

export interface GameFilter {
  search: string;
  unpaidOnly: boolean;
  sports: SportCode[];
  statuses: GameStatus[];
}

export interface MonthHeading {
  month: number;
  monthOutstanding: number;
}

export type ListEntry = MonthHeading | GameBalance;

export const NO_FILTER: GameFilter = { search: '', unpaidOnly: false, sports: [], statuses: [] };

const searchTexts = new WeakMap<Game, string>();

function searchTextOf(game: Game): string {
  let text = searchTexts.get(game);
  if (text === undefined) {
    text = [game.homeTeam, game.awayTeam, game.location, game.assignmentLevel, game.payer]
      .map(nameKey)
      .join(' ');
    searchTexts.set(game, text);
  }
  return text;
}

export function filterGames(
  balances: GameBalance[],
  { search, unpaidOnly, sports, statuses }: GameFilter,
): GameBalance[] {
  const words = search.split(/\s/).map(nameKey).filter(Boolean);
  return balances.filter(
    (gameBalance) =>
      (!unpaidOnly || isUnpaid(gameBalance)) &&
      (sports.length === 0 || sports.includes(gameBalance.game.sport)) &&
      (statuses.length === 0 || statuses.includes(gameBalance.game.status)) &&
      words.every((word) => searchTextOf(gameBalance.game).includes(word)),
  );
}

/** Newest first, each month under a heading. */
export function entriesByMonth(balances: GameBalance[]): ListEntry[] {
  const entries: ListEntry[] = [];
  // Whole-number keys come back in ascending order.
  for (const [month, games] of Object.entries(groupBy(balances, 'month'))) {
    entries.push(...games, { month: Number(month), monthOutstanding: totalOutstanding(games) });
  }
  return entries.reverse();
}

export const isHeading = (entry: ListEntry): entry is MonthHeading => !('game' in entry);

/** The index of the soonest game from today on, which the past games follow. */
export function indexOfToday(entries: ListEntry[], today: string): number {
  const from = startOfDayMs(today);
  const firstPast = entries.findIndex((entry) => !isHeading(entry) && entry.startMs < from);
  return Math.max(0, (firstPast < 0 ? entries.length : firstPast) - 1);
}
