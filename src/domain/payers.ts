import orderBy from 'lodash/orderBy';
import { isUnpaid, type GameBalance } from './balances';
import { calendarDateOf, daysBetween } from './calendar';
import { groupsOf } from './groups';
import { sumOf } from './sums';
import { totalOutstanding } from './totals';
import { nameKey } from './wording';

export interface Payer {
  /** As spelled on the newest game; empty for games with no payer. */
  name: string;
  games: GameBalance[];
  unpaid: GameBalance[];
  owed: number;
  /** Games that are not owed only because nobody has marked them played. */
  unmarked: GameBalance[];
  unmarkedDue: number;
}

export const payerLabel = (name: string) => name || 'No payer set';

export const startedButScheduled = ({ game, startMs }: GameBalance, nowMs: number) =>
  game.status === 'scheduled' && startMs <= nowMs;

export function gamesOfPayers(balances: GameBalance[], names: string[]): GameBalance[] {
  const keys = new Set(names.map((name) => nameKey(name)));
  return balances.filter(({ game }) => keys.has(nameKey(game.payer)));
}

export function payerOf(games: GameBalance[], nowMs: number): Payer {
  const unpaid = games.filter(isUnpaid);
  const unmarked = games.filter((held) => held.upcoming > 0 && startedButScheduled(held, nowMs));
  return {
    name: games.at(-1)?.game.payer.trim() ?? '',
    games,
    unpaid,
    owed: totalOutstanding(unpaid),
    unmarked,
    unmarkedDue: sumOf(unmarked, ({ upcoming }) => upcoming),
  };
}

/** The payers of the given games: the largest debt first, then the longest wait. */
export function payersIn(balances: GameBalance[], nowMs: number): Payer[] {
  const groups = groupsOf(balances, ({ game }) => nameKey(game.payer));
  const payers = [...groups.values()].map((games) => payerOf(games, nowMs));
  return orderBy(
    payers,
    ['owed', 'unmarkedDue', ({ unpaid }) => unpaid[0]?.startMs, ({ name }) => nameKey(name)],
    ['desc', 'desc'],
  );
}

/** Who owes something, or would once their games are marked played. */
export const payersToChase = (balances: GameBalance[], nowMs: number) =>
  payersIn(
    balances.filter((held) => held.balance > 0 && (isUnpaid(held) || startedButScheduled(held, nowMs))),
    nowMs,
  );

export const daysWaiting = ({ unpaid: [oldest] }: Payer, today: string) =>
  oldest ? Math.max(0, daysBetween(calendarDateOf(new Date(oldest.startMs)), today)) : 0;
