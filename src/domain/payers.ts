import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { isUnpaid, type Account } from './accounts';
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

export function unpaidGamesOf(accounts: Account[], payer: string): Account[] {
  const key = nameKey(payer);
  return accounts.filter((account) => isUnpaid(account) && nameKey(account.game.payer) === key);
}

/** Who owes what across all the given games, largest debt first. */
export function debtorsIn(accounts: Account[], today: string): Debtor[] {
  const byPayer = groupBy(accounts.filter(isUnpaid), ({ game }) => nameKey(game.payer));
  const debtors = Object.values(byPayer).map((unpaid) => ({
    name: unpaid.at(-1)?.game.payer.trim() ?? '',
    owed: totalOutstanding(unpaid),
    gameCount: unpaid.length,
    daysWaiting: Math.max(0, daysBetween(calendarDateOf(new Date(unpaid[0]?.startMs ?? 0)), today)),
  }));
  return orderBy(debtors, ['owed', 'daysWaiting'], ['desc', 'desc']);
}
