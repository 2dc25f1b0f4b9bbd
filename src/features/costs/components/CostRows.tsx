import { useNavigation } from '@react-navigation/native';
import findLast from 'lodash/findLast';
import { milesDriven, tripValue } from '@/domain/mileage';
import type { Expense, Trip } from '@/domain/records';
import { joinWithDots, EXPENSE_NAMES, gameTitle } from '@/domain/wording';
import { Row } from '@/shared/components/ui/Row';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate } from '@/shared/utils/formatDate';
import { formatMiles } from '@/shared/utils/formatMiles';
import { useRecords } from '@/state/recordsStore';

function useGameTitle(gameId: string | null) {
  const games = useRecords((records) => records.games);
  // From the end, where this season's games are.
  const game = gameId === null ? undefined : findLast(games, ({ id }) => id === gameId);
  return game && gameTitle(game);
}

/** `onItsGame` is for the game's own screen, where its name would only repeat. */
export function TripRow({ trip, onItsGame }: { trip: Trip; onItsGame?: boolean }) {
  const navigation = useNavigation();
  const money = useMoney();
  const game = useGameTitle(onItsGame ? null : trip.gameId);
  const places = [trip.from && `From ${trip.from}`, trip.to && `To ${trip.to}`];
  return (
    <Row
      icon="car-outline"
      title={joinWithDots(formatMiles(milesDriven([trip])), trip.roundTrip && 'round trip')}
      details={[game, joinWithDots(formatDate(trip.date), ...places)]}
      figure={money(tripValue(trip))}
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );
}

export function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useNavigation();
  const money = useMoney();
  const game = useGameTitle(expense.gameId);
  return (
    <Row
      icon="receipt-outline"
      title={EXPENSE_NAMES[expense.category]}
      details={[game, joinWithDots(formatDate(expense.date), expense.note)]}
      figure={money(expense.amount)}
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
}
