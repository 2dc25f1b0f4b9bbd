import type { GameBalance } from '@/domain/balances';
import { calendarDateOf, clockTimeOf, dayOfMonthNumber } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { remembered } from '@/domain/remembered';
import { gameTitle, joinWithDots, nameKey } from '@/domain/wording';
import { formatClockTime, formatDay, formatMonthName, formatShortMonth, formatTime } from './formatDate';

/** When and where: what tells apart games of one name. */
export function gameOccasion({ startAt, location }: Game): string {
  const startMs = Date.parse(startAt);
  return joinWithDots(formatDay(startMs), formatTime(startMs), location);
}

// Intl is too slow on Hermes to ask about every game, so a search asks once for each month and clock time.
const timeKeyOf = remembered((time: string) => nameKey(formatClockTime(time)));
const monthKeysOf = remembered((monthOfYear: number) => {
  const moment = dayOfMonthNumber(2000 * 12 + monthOfYear);
  return { short: nameKey(formatShortMonth(moment)), long: nameKey(formatMonthName(moment)) };
});

/** The `nameKey` of what its row shows, and of the usual spellings of its date. */
export function gameSearchKey({ game, startMs, month }: GameBalance): string {
  const date = calendarDateOf(startMs);
  const year = date.slice(0, 4);
  const day = Number(date.slice(8));
  const { short, long } = monthKeysOf(month % 12);
  const dates = `${short}${day},${year} ${day}${short}${year} ${long}${year} ${date}`;
  return `${nameKey(gameTitle(game))} ${dates} ${timeKeyOf(clockTimeOf(startMs))} ${nameKey(game.location)}`;
}
