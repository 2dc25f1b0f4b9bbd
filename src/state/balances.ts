import { useDeferredValue } from 'react';
import { balancesOf, type GameBalance, type MoneyRecords } from '@/domain/balances';
import { rebalanced } from '@/domain/rebalance';
import { currentRecords, useRecords } from './recordsStore';

let last: { records: MoneyRecords; balances: GameBalance[] } | undefined;

const sameMoney = (a: MoneyRecords, b: MoneyRecords) =>
  a.games === b.games && a.payments === b.payments && a.adjustments === b.adjustments;

// Worked out once per change and shared by every mounted screen.
function selectBalances(records: MoneyRecords): GameBalance[] {
  if (last && sameMoney(last.records, records)) return last.balances;
  const balances = last?.balances.length
    ? rebalanced(last.balances, last.records, records)
    : balancesOf(records);
  last = { records, balances };
  return balances;
}

export const currentBalances = () => selectBalances(currentRecords());

/** Deferred, so that the lists further down the stack catch up after a tap is answered, not before. */
export const useBalances = () => useDeferredValue(useRecords(selectBalances));

/** Searched from the newest, which is what is usually open. */
export const useGameBalance = (gameId: string | null | undefined) =>
  useRecords((records) => selectBalances(records).findLast(({ game }) => game.id === gameId));
