import { monthNumberOf } from './calendar';
import type { Game, Payment } from './records';
import { wasPlayed } from './status';

/** One game with its money worked out. Always derived from the records, never stored. */
export interface Account {
  game: Game;
  startMs: number;
  month: number;
  payments: Payment[];
  paid: number;
  balance: number;
  over: number;
  earned: number;
  outstanding: number;
  upcoming: number;
}

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

export const totalPaid = (payments: readonly { amount: number }[]) => sumOf(payments, ({ amount }) => amount);

export const settle = (fee: number, paid: number) => ({
  balance: Math.max(0, fee - paid),
  over: Math.max(0, paid - fee),
});

export function accountFor(game: Game, payments: Payment[]): Account {
  const start = new Date(game.startAt);
  const paid = totalPaid(payments);
  const { balance, over } = settle(game.fee, paid);
  const played = wasPlayed(game.status);
  const canceled = game.status === 'canceled';
  const due = played || (!canceled && paid > 0);
  return {
    game,
    startMs: start.getTime(),
    month: monthNumberOf(start),
    payments,
    paid,
    balance,
    over,
    earned: played ? game.fee : canceled ? paid : 0,
    outstanding: due ? balance : 0,
    upcoming: due || canceled ? 0 : game.fee,
  };
}

// An untouched game keeps its account object, so its row does not render again.
const lastAccounts = new WeakMap<Game, Account>();

function currentAccount(game: Game, payments: Payment[]): Account {
  const last = lastAccounts.get(game);
  if (last?.payments.length === payments.length && last.payments.every((kept, at) => kept === payments[at])) {
    return last;
  }
  const account = accountFor(game, payments);
  lastAccounts.set(game, account);
  return account;
}

/** Every game's account, oldest first. */
export function accountsOf(games: Game[], payments: Payment[]): Account[] {
  const paymentsByGame = new Map<string, Payment[]>();
  for (const payment of payments) {
    const known = paymentsByGame.get(payment.gameId);
    if (known) known.push(payment);
    else paymentsByGame.set(payment.gameId, [payment]);
  }
  return games
    .map((game) => currentAccount(game, paymentsByGame.get(game.id) ?? []))
    .sort((a, b) => a.startMs - b.startMs);
}

export const isUnpaid = (account: Account) => account.outstanding > 0;

export type Standing = 'notOwed' | 'overpaid' | 'owed' | 'upcoming' | 'paid' | 'volunteer' | 'noFee';

export function standingOf({ game, over, outstanding, upcoming }: Account): Standing {
  if (game.status === 'canceled') return 'notOwed';
  if (over > 0) return 'overpaid';
  if (outstanding > 0) return 'owed';
  if (upcoming > 0) return 'upcoming';
  if (game.fee > 0) return 'paid';
  return game.volunteer ? 'volunteer' : 'noFee';
}

/** How much less the game earns once it has the new status. */
export const earnedLostBy = ({ game, payments, earned }: Account, status: Game['status']) =>
  Math.max(0, earned - accountFor({ ...game, status }, payments).earned);
