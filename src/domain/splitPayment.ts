import { sumOf } from './sums';

export interface Claim {
  gameId: string;
  balance: number;
  /** A share that the user typed; the others are worked out around it. */
  fixed?: number;
}

export interface Share {
  gameId: string;
  amount: number;
}

/** The amount that pays each game off, or gives it its typed share. */
export const amountToCover = (claims: Claim[]) => sumOf(claims, ({ fixed, balance }) => fixed ?? balance);

/**
 * Fills the games in order and puts any excess on the last one that has no typed share.
 * `unplaced` is not zero only when the typed shares cannot add up to the amount.
 */
export function splitPayment(amount: number, claims: Claim[]): { shares: Share[]; unplaced: number } {
  const lastOpen = claims.filter(({ fixed }) => fixed === undefined).at(-1);
  let left = amount - sumOf(claims, ({ fixed }) => fixed ?? 0);
  const shares = claims.map((claim) => {
    if (claim.fixed !== undefined) return { gameId: claim.gameId, amount: claim.fixed };
    const share = Math.max(0, claim === lastOpen ? left : Math.min(left, claim.balance));
    left -= share;
    return { gameId: claim.gameId, amount: share };
  });
  return { shares, unplaced: left };
}
