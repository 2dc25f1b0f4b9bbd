import { useNavigation } from '@react-navigation/native';
import { milesDriven, tripValue } from '@/domain/mileage';
import type { Expense, Trip } from '@/domain/records';
import { pluralize, joinWithDots, EXPENSE_NAMES } from '@/domain/wording';
import { Row } from '@/shared/components/ui/Row';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate } from '@/shared/utils/formatDate';

export function TripRow({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const money = useMoney();
  const places = [trip.from && `From ${trip.from}`, trip.to && `To ${trip.to}`];
  return (
    <Row
      icon="car-outline"
      title={joinWithDots(pluralize(milesDriven([trip]), 'mile'), trip.roundTrip && 'round trip')}
      details={[joinWithDots(formatDate(trip.date), ...places)]}
      figure={money(tripValue(trip))}
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
    />
  );
}

export function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Row
      icon="receipt-outline"
      title={EXPENSE_NAMES[expense.category]}
      details={[joinWithDots(formatDate(expense.date), expense.note)]}
      figure={money(expense.amount)}
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
}
