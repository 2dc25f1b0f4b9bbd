import { useNavigation } from '@react-navigation/native';
import type { Account } from '@/domain/accounts';
import { milesDriven } from '@/domain/mileage';
import { counted } from '@/domain/wording';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { useMoney } from '@/shared/hooks/useMoney';
import { deleteGame } from '@/state/actions/games';
import { useRecords } from '@/state/recordsStore';

export function DeleteGameButton({ account: { game, payments, paid } }: { account: Account }) {
  const navigation = useNavigation();
  const money = useMoney();
  const trips = useRecords(({ mileage }) => mileage).filter(({ gameId }) => gameId === game.id);
  const reviewed = useRecords(({ reviews }) => reviews.some(({ gameId }) => gameId === game.id));
  const lost = [
    game.fee > 0 && `its ${money(game.fee)} fee`,
    payments.length > 0 && `${money(paid)} in ${counted(payments.length, 'payment')}`,
    trips.length > 0 && counted(milesDriven(trips), 'mile'),
    reviewed && 'your review',
  ].filter(Boolean);

  return (
    <DeleteButton
      what="game"
      consequence={`${lost.length > 0 ? `You will lose ${lost.join(', ')}.` : 'It has no payments, mileage or review.'} Expenses are kept.`}
      onDelete={() => {
        navigation.goBack();
        deleteGame(game.id);
      }}
    />
  );
}
