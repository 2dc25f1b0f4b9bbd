// Changes that swap every record at once. None of them grants Pro.
import { NO_RECORDS, type Records } from '../records';
import { amend } from './lists';

/** Undoing a completion is the one thing that hands a free game back. */
export function undoneTo(current: Records, earlier: Records): Records {
  const { freeGamesUsed } = earlier.entitlement;
  const unchanged = freeGamesUsed === current.entitlement.freeGamesUsed;
  return {
    ...earlier,
    entitlement: unchanged ? current.entitlement : { ...current.entitlement, freeGamesUsed },
  };
}

export function restoredFrom(current: Records, backup: Records): Records {
  const counted = new Set(current.games.filter((game) => game.countsTowardFree).map(({ id }) => id));
  const games = amend(
    backup.games,
    (game) => !game.countsTowardFree && counted.has(game.id),
    (game) => ({ ...game, countsTowardFree: true }),
  );
  const inBackup = games.filter((game) => game.countsTowardFree).length;
  const freeGamesUsed = Math.max(current.entitlement.freeGamesUsed, inBackup);
  return { ...backup, games, entitlement: { ...current.entitlement, freeGamesUsed } };
}

export const emptied = ({ entitlement }: Records): Records => ({ ...NO_RECORDS, entitlement });
