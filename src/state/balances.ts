import { useDeferredValue } from 'react';
import { balancesOf, type GameBalance, type MoneyRecords } from '@/domain/balances';
import { rebalanced } from '@/domain/rebalance';
import { zoneName } from '@/domain/wallTime';
import { currentRecords, useRecords } from './recordsStore';

let last: { records: MoneyRecords; zone: string; balances: GameBalance[] } | undefined;

const sameMoney = (a: MoneyRecords, b: MoneyRecords) =>
  a.games === b.games && a.payments === b.payments && a.adjustments === b.adjustments;

// Worked out once per change and shared by every mounted screen. A game's month depends on the zone.
function selectBalances(records: MoneyRecords): GameBalance[] {
  const zone = zoneName();
  const known = last?.zone === zone ? last : undefined;
  if (known && sameMoney(known.records, records)) return known.balances;
  const balances = known?.balances.length
    ? rebalanced(known.balances, known.records, records)
    : balancesOf(records);
  last = { records, zone, balances };
  return balances;
}

export const currentBalances = () => selectBalances(currentRecords());

/** Deferred, so that the lists further down the stack catch up after a tap is answered, not before. */
export const useBalances = () => useDeferredValue(useRecords(selectBalances));

/** Searched from the newest, which is what is usually open. */
export const useGameBalance = (gameId: string | null | undefined) =>
  useRecords((records) => selectBalances(records).findLast(({ game }) => game.id === gameId));
