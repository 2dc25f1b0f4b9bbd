import { useNavigation } from '@react-navigation/native';
import { daysWaiting, payerLabel, type Payer } from '@/domain/payers';
import { joinWithDots, pluralize } from '@/domain/wording';
import { Row } from '@/shared/components/ui/Row';
import { useMoney } from '@/shared/hooks/useMoney';
import { useToday } from '@/state/today';

export function PayerRow({ payer }: { payer: Payer }) {
  const navigation = useNavigation();
  const money = useMoney();
  const today = useToday();
  const { name, games, unpaid, owed, unmarked, unmarkedDue } = payer;
  return (
    <Row
      testID="payer-row"
      tone="yellow"
      title={payerLabel(name)}
      figure={owed > 0 ? money(owed) : undefined}
      details={[
        owed > 0 &&
          joinWithDots(
            pluralize(unpaid.length, 'game'),
            `${pluralize(daysWaiting(payer, today), 'day')} since the oldest`,
          ),
        unmarkedDue > 0 &&
          `${pluralize(unmarked.length, 'game')} not marked played, for ${money(unmarkedDue)}`,
        owed + unmarkedDue === 0 && pluralize(games.length, 'game'),
      ]}
      onPress={() => navigation.navigate('Payer', { payer: name })}
    />
  );
}
