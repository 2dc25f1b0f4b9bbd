import type { GameBalance } from '@/domain/balances';
import { milesDriven } from '@/domain/mileage';
import { pluralize } from '@/domain/wording';
import { useShrinkingReceipts } from '@/features/payments';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatMiles } from '@/shared/utils/formatMiles';
import { deleteGame } from '@/state/actions/games';
import { useRecords } from '@/state/recordsStore';

export function DeleteGameButton({
  gameBalance: { game, due, payments, paid },
}: {
  gameBalance: GameBalance;
}) {
  const money = useMoney();
  const trips = useRecords(({ mileage }) => mileage).filter(({ gameId }) => gameId === game.id);
  const reviewed = useRecords(({ reviews }) => reviews.some(({ gameId }) => gameId === game.id));
  const receipts = useShrinkingReceipts(payments);
  const lost = [
    due > 0 && `its ${money(due)} fee`,
    payments.length > 0 && `${money(paid)} in ${pluralize(payments.length, 'payment')}`,
    trips.length > 0 && formatMiles(milesDriven(trips)),
    reviewed && 'your review',
  ].filter(Boolean);

  return (
    <DeleteButton
      what="game"
      consequence={`${lost.length > 0 ? `You will lose ${lost.join(', ')}.` : 'It has no payments, mileage or review.'} Expenses are kept.${receipts.warning}`}
      alternatives={receipts.alternatives}
      onDelete={() => deleteGame(game.id)}
    />
  );
}
