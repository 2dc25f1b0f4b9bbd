import sortBy from 'lodash/sortBy';
import type { GameBalance } from './balances';
import { lowersDue } from './due';
import { sumOf } from './sums';

// The first of each leaves the difference as it is.
export const IF_SHORT = ['owed', 'deduction', 'write_off'] as const;
export const IF_OVER = ['overpaid', 'travel', 'bonus'] as const;

/** What becomes of the difference between a payment and the balance. */
export interface Handling {
  ifShort: (typeof IF_SHORT)[number];
  ifOver: (typeof IF_OVER)[number];
}

export const AS_IT_IS: Handling = { ifShort: 'owed', ifOver: 'overpaid' };

export interface Claim {
  gameBalance: GameBalance;
  /** A share that the user typed; the others are worked out around it. */
  fixed?: number;
}

export interface Share {
  gameId: string;
  amount: number;
  adjustment?: { kind: Exclude<Handling[keyof Handling], 'owed' | 'overpaid'>; amount: number };
}

const owed = ({ gameBalance }: Claim) => gameBalance.balance;
// Money that comes after a write-off is not an excess.
const payable = ({ gameBalance }: Claim) => gameBalance.balance + gameBalance.steps.write_off;
// Travel and bonuses do not count on a canceled game.
const takesExtra = ({ gameBalance }: Claim) => gameBalance.game.status !== 'canceled';

/** The amount that pays each game off, or gives it its typed share. */
export const amountToCover = (claims: Claim[]) => sumOf(claims, (claim) => claim.fixed ?? owed(claim));

export function differenceOf(amount: number, claims: Claim[]): keyof Handling | undefined {
  if (amount === 0) return undefined;
  if (amount < sumOf(claims, owed)) return 'ifShort';
  return amount > sumOf(claims, payable) && claims.some(takesExtra) ? 'ifOver' : undefined;
}

/** Whole cents in proportion to the weights, by largest remainder. With no weight at all, evenly. */
function inProportion(cents: number, weights: number[]): number[] {
  const whole = sumOf(weights, (weight) => weight);
  if (whole === 0)
    return weights.length === 0
      ? []
      : inProportion(
          cents,
          weights.map(() => 1),
        );
  const parts = weights.map((weight) => ({
    cents: Math.floor((cents * weight) / whole),
    remainder: (cents * weight) % whole,
  }));
  const left = cents - sumOf(parts, (part) => part.cents);
  for (const part of sortBy(parts, ({ remainder }) => -remainder).slice(0, left)) part.cents++;
  return parts.map((part) => part.cents);
}

/** Fills the games in order, and puts any excess on the last one that can be overpaid. */
function fillInOrder(amount: number, claims: Claim[]): Map<Claim, number> {
  const shares = new Map<Claim, number>();
  let left = Math.max(0, amount);
  function topUp(claim: Claim, limit: number) {
    const held = shares.get(claim) ?? 0;
    const more = Math.min(left, limit - held);
    shares.set(claim, held + more);
    left -= more;
  }
  for (const claim of claims) topUp(claim, owed(claim));
  for (const claim of claims) topUp(claim, payable(claim));
  const last = claims.filter(takesExtra).at(-1) ?? claims.at(-1);
  if (last) topUp(last, Infinity);
  return shares;
}

function sharesFor(amount: number, claims: Claim[], choice?: Handling[keyof Handling]): Map<Claim, number> {
  const shortfall = sumOf(claims, owed) - amount;
  if (choice === 'deduction' && shortfall > 0 && amount >= 0) {
    const cuts = inProportion(shortfall, claims.map(owed));
    return new Map(claims.map((claim, index) => [claim, owed(claim) - (cuts[index] ?? 0)]));
  }
  const excess = amount - sumOf(claims, payable);
  const takers = claims.filter(takesExtra);
  if ((choice === 'travel' || choice === 'bonus') && excess > 0 && takers.length > 0) {
    const shares = fillInOrder(amount - excess, claims);
    const extras = inProportion(excess, takers.map(owed));
    takers.forEach((claim, index) => shares.set(claim, payable(claim) + (extras[index] ?? 0)));
    return shares;
  }
  return fillInOrder(amount, claims);
}

function adjustmentFor(claim: Claim, share: number, kind?: Handling[keyof Handling]): Share['adjustment'] {
  if (kind === undefined || kind === 'owed' || kind === 'overpaid') return undefined;
  const amount = lowersDue(kind) ? owed(claim) - share : takesExtra(claim) ? share - payable(claim) : 0;
  return amount > 0 ? { kind, amount } : undefined;
}

/** What each game gets. The shares miss the amount only when the typed ones cannot add up to it. */
export function splitPayment(amount: number, claims: Claim[], handling = AS_IT_IS): Share[] {
  const difference = differenceOf(amount, claims);
  const choice = difference && handling[difference];
  const open = claims.filter(({ fixed }) => fixed === undefined);
  const worked = sharesFor(amount - sumOf(claims, ({ fixed }) => fixed ?? 0), open, choice);
  return claims.map((claim) => {
    const share = claim.fixed ?? worked.get(claim) ?? 0;
    return {
      gameId: claim.gameBalance.game.id,
      amount: share,
      adjustment: adjustmentFor(claim, share, choice),
    };
  });
}
