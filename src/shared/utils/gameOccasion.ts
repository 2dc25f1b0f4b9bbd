import memoize from 'lodash/memoize';
import type { GameBalance } from '@/domain/balances';
import { calendarDateOf, clockTimeOf } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { gameTitle, joinWithDots } from '@/domain/wording';
import { formatClockTime, formatDate, formatMonth } from './formatDate';

// A search needs these for every game. Games share them, and Intl is slow on Hermes.
const dateText = memoize(formatDate);
const timeText = memoize(formatClockTime);
const monthText = memoize(formatMonth);

/** When and where: what tells apart games of one name. */
export function gameOccasion({ startAt, location }: Game): string {
  const startMs = Date.parse(startAt);
  return joinWithDots(dateText(calendarDateOf(startMs)), timeText(clockTimeOf(startMs)), location);
}

/** What its row shows, and the other usual spellings of its date. */
export const gameSearchText = ({ game, startMs, month }: GameBalance) =>
  joinWithDots(gameTitle(game), gameOccasion(game), monthText(month), calendarDateOf(startMs));
