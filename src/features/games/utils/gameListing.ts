import { isUnpaid, type GameBalance } from '@/domain/balances';
import { earliestStartMs, monthNumberOf, startOfDayMs } from '@/domain/calendar';
import type { Game, GameStatus, SportCode } from '@/domain/records';
import { withEveryWord, wordKeysOf } from '@/domain/search';
import { gameTitle, nameKey } from '@/domain/wording';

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

function searchTextOf({ game }: GameBalance): string {
  let text = searchTexts.get(game);
  if (text === undefined) {
    text = [
      game.homeTeam || game.awayTeam || gameTitle(game),
      game.awayTeam,
      game.location,
      game.assignmentLevel,
      game.payer,
    ]
      .map(nameKey)
      .join(' ');
    searchTexts.set(game, text);
  }
  return text;
}

/** For while the keyboard rises, so that the first keystroke does not wait for it. */
export const prepareSearch = (balances: GameBalance[]) => balances.forEach(searchTextOf);

const JOINS_TEAMS = new Set(['vs', 'v', 'versus', 'at', '@', '-', '–']);

/** The word between two teams is dropped, so a matchup is found whichever is at home. */
const searchWords = (search: string) =>
  wordKeysOf(search).filter((word, index) => index === 0 || !JOINS_TEAMS.has(word));

export function filterGames(
  balances: GameBalance[],
  { search, unpaidOnly, sports, statuses }: GameFilter,
): GameBalance[] {
  let found = unpaidOnly ? balances.filter(isUnpaid) : balances;
  if (sports.length > 0) found = found.filter(({ game }) => sports.includes(game.sport));
  if (statuses.length > 0) found = found.filter(({ game }) => statuses.includes(game.status));
  return withEveryWord(found, searchWords(search), searchTextOf);
}

/** Earliest first, each month under a heading. */
export function listingOf(balances: GameBalance[]) {
  const entries: ListEntry[] = [];
  const headingIndices: number[] = [];
  let heading: MonthHeading = { month: NaN, monthOutstanding: 0 };
  let sameMonthUntil = -Infinity;
  for (const gameBalance of balances) {
    const { startMs } = gameBalance;
    const month = startMs < sameMonthUntil ? heading.month : monthNumberOf(new Date(startMs));
    if (month !== heading.month) {
      heading = { month, monthOutstanding: 0 };
      sameMonthUntil = earliestStartMs(month + 1);
      headingIndices.push(entries.length);
      entries.push(heading);
    }
    heading.monthOutstanding += gameBalance.outstanding;
    entries.push(gameBalance);
  }
  return { entries, headingIndices };
}

export type Listing = ReturnType<typeof listingOf>;

/** The listing from `index` on, with its month's heading in that place, and how many entries are left out. */
export function listingFrom({ entries, headingIndices }: Listing, index: number) {
  const omitted = Math.max(0, index);
  const first = headingIndices.findLast((heading) => heading <= omitted) ?? 0;
  return {
    omitted,
    entries: entries.slice(first, first + 1).concat(entries.slice(omitted + 1)),
    headingIndices: headingIndices
      .filter((heading) => heading >= first)
      .map((heading) => Math.max(0, heading - omitted)),
  };
}

export const isHeading = (entry: ListEntry): entry is MonthHeading => !('game' in entry);

export const keyOfEntry = (entry: ListEntry) =>
  isHeading(entry) ? `month ${entry.month}` : `game ${entry.game.id}`;

/**
 * The entry before the first game from today on, or before the last game. It is the month's heading, or a
 * game that shows from under the pinned heading, to say that there are more above.
 */
export function openingIndex(entries: ListEntry[], today: string): number {
  const from = startOfDayMs(today);
  let index = entries.length - 1;
  // From the end, since few games lie ahead however many years lie behind.
  for (let earlier = index; earlier > 0; earlier--) {
    const entry = entries[earlier];
    if (!entry || isHeading(entry)) continue;
    if (entry.startMs < from) break;
    index = earlier;
  }
  return Math.max(0, index - 1);
}
