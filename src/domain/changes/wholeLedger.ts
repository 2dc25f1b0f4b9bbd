// Changes that swap every record at once. None of them hands back a free game or grants Pro.
import { NO_RECORDS, type Records } from '../records';
import { amend } from './lists';

export function undoneTo(current: Records, earlier: Records): Records {
  const counted = new Set(current.games.filter((game) => game.countsTowardFree).map(({ id }) => id));
  const games = amend(
    earlier.games,
    (game) => !game.countsTowardFree && counted.has(game.id),
    (game) => ({ ...game, countsTowardFree: true }),
  );
  return { ...earlier, games, entitlement: current.entitlement };
}

export function restoredFrom(current: Records, backup: Records): Records {
  const restored = undoneTo(current, backup);
  const counted = restored.games.filter((game) => game.countsTowardFree).length;
  const freeGamesUsed = Math.max(current.entitlement.freeGamesUsed, counted);
  return { ...restored, entitlement: { ...current.entitlement, freeGamesUsed } };
}

export const emptied = ({ entitlement }: Records): Records => ({ ...NO_RECORDS, entitlement });
