import { useDeferredValue } from 'react';
import { balancesOf, type GameBalance, type MoneyRecords } from '@/domain/balances';
import { zoneName } from '@/domain/wallTime';
import { currentRecords, useRecords } from './recordsStore';

let last: (MoneyRecords & { zone: string; balances: GameBalance[] }) | undefined;

// Worked out once per change and shared by every mounted screen.
function selectBalances({ games, payments, adjustments }: MoneyRecords): GameBalance[] {
  const zone = zoneName();
  if (
    last?.games !== games ||
    last.zone !== zone ||
    last.payments !== payments ||
    last.adjustments !== adjustments
  ) {
    last = { games, payments, adjustments, zone, balances: balancesOf({ games, payments, adjustments }) };
  }
  return last.balances;
}

export const currentBalances = () => selectBalances(currentRecords());

/** Deferred, so that the lists further down the stack catch up after a tap is answered, not before. */
export const useBalances = () => useDeferredValue(useRecords(selectBalances));

export const useGameBalance = (gameId: string | null | undefined) =>
  useRecords((records) => selectBalances(records).find(({ game }) => game.id === gameId));
