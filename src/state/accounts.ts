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

export const useAccounts = () => useRecords(selectAccounts);

export const useAccount = (gameId: string | null | undefined) =>
  useRecords((records) => selectAccounts(records).find(({ game }) => game.id === gameId));
