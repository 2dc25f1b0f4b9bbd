import type { GameBalance } from '@/domain/balances';
import { calendarDateOf, clockTimeOf, monthNumberOfDate } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { remembered } from '@/domain/remembered';
import { gameTitle, joinWithDots, nameKey } from '@/domain/wording';
import { formatClockTime, formatDate, formatDay, formatMonth, formatTime } from './formatDate';

/** When and where: what tells apart games of one name. */
export function gameOccasion({ startAt, location }: Game): string {
  const startMs = Date.parse(startAt);
  return joinWithDots(formatDay(startMs), formatTime(startMs), location);
}

// Intl is too slow on Hermes to ask about every game, so a search asks once for each clock time and
// month of the year, and puts a game's own day and year in place of these.
const SAMPLE_YEAR = '2037';
const SAMPLE_DAY = '28';
const timeKeyOf = remembered((time: string) => nameKey(formatClockTime(time)));
const askedDateKeyOf = remembered(
  (date: string) => `${nameKey(formatDate(date))} ${nameKey(formatMonth(monthNumberOfDate(date)))}`,
);

function dateKeyOf(date: string): string {
  const sample = askedDateKeyOf(`${SAMPLE_YEAR}-${date.slice(5, 7)}-${SAMPLE_DAY}`);
  // Some regions count years, or write digits, in another way.
  if (!sample.includes(SAMPLE_YEAR)) return askedDateKeyOf(date);
  const day = String(Number(date.slice(8)));
  return sample.replace(SAMPLE_DAY, day).replaceAll(SAMPLE_YEAR, date.slice(0, 4));
}

/** The `nameKey` of what its row shows, and of the usual spellings of its date. */
export function gameSearchKey({ game, startMs }: GameBalance): string {
  const date = calendarDateOf(startMs);
  const when = `${dateKeyOf(date)} ${date} ${timeKeyOf(clockTimeOf(startMs))}`;
  return `${nameKey(gameTitle(game))} ${when} ${nameKey(game.location)}`;
}
