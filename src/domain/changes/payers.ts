import type { GameBalance } from '../balances';
import { MAX_CENTS } from '../limits';
import type { Adjustment, Records } from '../records';
import { nameKey } from '../wording';
import { amend } from './lists';

/** A payer that already has the new name takes the new spelling too, so the two become one. */
export function withPayerRenamed(records: Records, from: string, to: string): Records {
  const keys = [nameKey(from), nameKey(to)];
  const games = amend(
    records.games,
    ({ payer }) => payer !== to && keys.includes(nameKey(payer)),
    (game) => ({ ...game, payer: to }),
  );
  return { ...records, games };
}

export function withWriteOffs(records: Records, unpaid: GameBalance[], newId: () => string): Records {
  const writeOffs = unpaid.map(({ game, balance }): Adjustment => {
    // With its travel a game can be due more than one record may hold. The rest stays owed.
    const amount = Math.min(balance, MAX_CENTS);
    return { id: newId(), gameId: game.id, kind: 'write_off', amount, note: '', paymentId: null };
  });
  return { ...records, adjustments: [...records.adjustments, ...writeOffs] };
}
