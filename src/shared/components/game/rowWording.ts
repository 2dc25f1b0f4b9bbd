import type { Game } from '@/domain/records';
import { gameTitle, joinWithDots, nameKey } from '@/domain/wording';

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
