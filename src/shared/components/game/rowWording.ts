import type { Game } from '@/domain/records';
import { wallTimeOf } from '@/domain/wallTime';
import { gameTitle, joinWithDots, nameKey } from '@/domain/wording';
import { device } from '../../config/device';

let weekdays: Intl.DateTimeFormat | undefined;

export function formatWeekday(moment: number) {
  weekdays ??= new Intl.DateTimeFormat(device.locale, { weekday: 'short', timeZone: 'UTC' });
  return weekdays.format(wallTimeOf(moment));
}

/** Level, place and payer, each left out where it only repeats a name that the row shows already. */
export function rowDetails(game: Game): string {
  const { assignmentLevel, location, payer } = game;
  const shown = [game.homeTeam, game.awayTeam, gameTitle(game)].map(nameKey);
  const unlessShown = (name: string) => !shown.includes(nameKey(name)) && name;
  const payerIsHost = nameKey(location).startsWith(nameKey(payer));
  return (
    joinWithDots(unlessShown(assignmentLevel), unlessShown(location), !payerIsHost && unlessShown(payer)) ||
    location ||
    'No location'
  );
}
