import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { isUnpaid, type GameBalance } from './balances';
import { calendarDateOf, daysBetween } from './calendar';
import { totalOutstanding } from './totals';
import { nameKey } from './wording';

export interface Debtor {
  /** As spelled on the newest game; empty for games with no payer. */
  name: string;
  owed: number;
  gameCount: number;
  daysWaiting: number;
}

export const payerLabel = (name: string) => name || 'No payer set';

export function unpaidGamesOf(balances: GameBalance[], payer: string): GameBalance[] {
  const key = nameKey(payer);
  return balances.filter((gameBalance) => isUnpaid(gameBalance) && nameKey(gameBalance.game.payer) === key);
}

/** Who owes what across all the given games, largest debt first. */
export function debtorsIn(balances: GameBalance[], today: string): Debtor[] {
  const byPayer = groupBy(balances.filter(isUnpaid), ({ game }) => nameKey(game.payer));
  const debtors = Object.values(byPayer).map((unpaid) => ({
    name: unpaid.at(-1)?.game.payer.trim() ?? '',
    owed: totalOutstanding(unpaid),
    gameCount: unpaid.length,
    daysWaiting: Math.max(0, daysBetween(calendarDateOf(new Date(unpaid[0]?.startMs ?? 0)), today)),
  }));
  return orderBy(debtors, ['owed', 'daysWaiting'], ['desc', 'desc']);
}
