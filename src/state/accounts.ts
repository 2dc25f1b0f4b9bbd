import { useDeferredValue } from 'react';
import { accountsOf, type Account } from '@/domain/accounts';
import type { Game, Payment, Records } from '@/domain/records';
import { useRecords } from './recordsStore';

let last: { games: Game[]; payments: Payment[]; accounts: Account[] } | undefined;

// Worked out once per change and shared by every mounted screen.
function selectAccounts({ games, payments }: Records): Account[] {
  if (last?.games !== games || last.payments !== payments) {
    last = { games, payments, accounts: accountsOf(games, payments) };
  }
  return last.accounts;
}

/** Deferred, so that the lists further down the stack catch up after a tap is answered, not before. */
export const useAccounts = () => useDeferredValue(useRecords(selectAccounts));

export const useAccount = (gameId: string | null | undefined) =>
  useRecords((records) => selectAccounts(records).find(({ game }) => game.id === gameId));
