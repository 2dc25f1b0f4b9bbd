import { DAY_MS } from './calendar';
import type { Entitlement, Game } from './records';
import { Refusal } from './refusal';

export const FREE_GAMES = 5;
const GRACE_MS = 7 * DAY_MS;

/** A store that answers clears `isPro` at expiry, so the grace applies only while it cannot be reached. */
export const hasPro = ({ isPro, expiresAt }: Entitlement, nowMs: number) =>
  isPro && (expiresAt === null || nowMs <= Date.parse(expiresAt) + GRACE_MS);

export const freeGamesShown = ({ freeGamesUsed }: Entitlement) => Math.min(FREE_GAMES, freeGamesUsed);

export const freeGamesSentence = (entitlement: Entitlement) =>
  `${freeGamesShown(entitlement)} of ${FREE_GAMES} free games used`;

export const isFirstCompletion = (saved: Game | undefined, game: Game) =>
  game.status === 'completed' && saved?.status !== 'completed' && !saved?.countsTowardFree;

export class NeedsPro extends Refusal {}

export function withFreeGamesUsed(entitlement: Entitlement, count: number, now: Date): Entitlement {
  if (count === 0) return entitlement;
  const freeGamesUsed = entitlement.freeGamesUsed + count;
  if (freeGamesUsed > FREE_GAMES && !hasPro(entitlement, now.getTime())) {
    throw new NeedsPro('Completing more games needs Pro.');
  }
  return { ...entitlement, freeGamesUsed };
}
