import { DAY_MS } from './calendar';
import type { Entitlement, Game } from './records';
import { Refusal } from './refusal';

export const FREE_GAMES = 5;
const GRACE_MS = 7 * DAY_MS;

export function hasPro({ isPro, expiresAt, lastVerifiedAt }: Entitlement, nowMs: number): boolean {
  if (expiresAt === null) return isPro;
  const expiryMs = Date.parse(expiresAt);
  // A store that answers clears `isPro` at expiry, so the grace applies only while it cannot be reached.
  if (isPro) return nowMs <= expiryMs + GRACE_MS;
  // Cleared after an expiry that is still to come: the clock was ahead.
  return nowMs < expiryMs && lastVerifiedAt !== null && Date.parse(lastVerifiedAt) >= expiryMs;
}

export const freeGamesShown = ({ freeGamesUsed }: Entitlement) => Math.min(FREE_GAMES, freeGamesUsed);

export const freeGamesSentence = (entitlement: Entitlement) =>
  `${freeGamesShown(entitlement)} of ${FREE_GAMES} free games used`;

export const isFirstCompletion = (saved: Game | undefined, game: Game) =>
  game.status === 'completed' && saved?.status !== 'completed' && !saved?.countsTowardFree;

export class NeedsPro extends Refusal {
  /** How many games the change would have completed. */
  count: number;

  constructor(count: number) {
    super('Completing more games needs Pro.');
    this.count = count;
  }
}

export function withFreeGamesUsed(entitlement: Entitlement, count: number, now: Date): Entitlement {
  if (count === 0) return entitlement;
  const freeGamesUsed = entitlement.freeGamesUsed + count;
  if (freeGamesUsed > FREE_GAMES && !hasPro(entitlement, now.getTime())) {
    throw new NeedsPro(count);
  }
  return { ...entitlement, freeGamesUsed };
}
