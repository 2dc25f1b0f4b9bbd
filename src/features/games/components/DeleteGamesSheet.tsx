import type { GameBalance } from '@/domain/balances';
import { sumOf } from '@/domain/sums';
import { totalOutstanding } from '@/domain/totals';
import { pluralize } from '@/domain/wording';
import { useShrinkingReceipts } from '@/features/payments';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { useMoney } from '@/shared/hooks/useMoney';
import { deleteGames } from '@/state/actions/games';
import { useRecords } from '@/state/recordsStore';

interface Props {
  balances: GameBalance[];
  onDeleted: () => void;
  onClosed: () => void;
}

export function DeleteGamesSheet({ balances, onDeleted, onClosed }: Props) {
  const money = useMoney();
  const ids = balances.map(({ game }) => game.id);
  const doomed = new Set<string | null>(ids);
  const countIn = (entries: { gameId: string | null }[]) =>
    entries.filter(({ gameId }) => doomed.has(gameId)).length;
  const trips = countIn(useRecords(({ mileage }) => mileage));
  const reviews = countIn(useRecords((records) => records.reviews));
  const paid = sumOf(balances, (held) => held.paid);
  const owed = totalOutstanding(balances);
  const receipts = useShrinkingReceipts(balances.flatMap(({ payments }) => payments));
  const lost = [
    owed > 0 && `${money(owed)} still owed`,
    paid > 0 && `${money(paid)} in payments`,
    trips > 0 && pluralize(trips, 'trip'),
    reviews > 0 && pluralize(reviews, 'review'),
  ].filter(Boolean);

  return (
    <ConfirmSheet
      destructive
      title={`Delete ${pluralize(ids.length, 'game')}?`}
      message={`${lost.length > 0 ? `You will lose ${lost.join(', ')}.` : 'No payments, mileage or reviews go too.'} Expenses are kept.${receipts.warning}`}
      alternatives={receipts.alternatives}
      confirmLabel="Delete"
      onConfirm={() => {
        deleteGames(ids);
        onDeleted();
      }}
      onClosed={onClosed}
    />
  );
}
