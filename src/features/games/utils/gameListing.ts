import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import { isUnpaid, type Account } from '@/domain/accounts';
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

export type ListEntry = MonthHeading | Account;

export const NO_FILTER: GameFilter = { search: '', unpaidOnly: false, sports: [], statuses: [] };

const searchable = (text: string) => deburr(text.toLowerCase());
const searchTexts = new WeakMap<Game, string>();

function searchTextOf(game: Game): string {
  let text = searchTexts.get(game);
  if (text === undefined) {
    text = searchable(
      `${game.homeTeam} ${game.awayTeam} ${game.location} ${game.assignmentLevel} ${game.payer}`,
    );
    searchTexts.set(game, text);
  }
  return text;
}

export function filterGames(
  accounts: Account[],
  { search, unpaidOnly, sports, statuses }: GameFilter,
): Account[] {
  const words = searchable(nameKey(search)).split(' ').filter(Boolean);
  return accounts.filter(
    (account) =>
      (!unpaidOnly || isUnpaid(account)) &&
      (sports.length === 0 || sports.includes(account.game.sport)) &&
      (statuses.length === 0 || statuses.includes(account.game.status)) &&
      words.every((word) => searchTextOf(account.game).includes(word)),
  );
}

/** Newest first, each month under a heading. */
export function entriesByMonth(accounts: Account[]): ListEntry[] {
  const entries: ListEntry[] = [];
  // Whole-number keys come back in ascending order.
  for (const [month, games] of Object.entries(groupBy(accounts, 'month'))) {
    entries.push(...games, { month: Number(month), monthOutstanding: totalOutstanding(games) });
  }
  return entries.reverse();
}

export const isHeading = (entry: ListEntry): entry is MonthHeading => !('game' in entry);

/** The place of the soonest game from today on, which the past games follow. */
export function placeOfToday(entries: ListEntry[], today: string): number {
  const from = startOfDayMs(today);
  const firstPast = entries.findIndex((entry) => !isHeading(entry) && entry.startMs < from);
  return Math.max(0, (firstPast < 0 ? entries.length : firstPast) - 1);
}
