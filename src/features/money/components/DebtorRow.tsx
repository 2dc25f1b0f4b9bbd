import { useNavigation } from '@react-navigation/native';
import { payerLabel, type Debtor } from '@/domain/payers';
import { pluralize, joinWithDots } from '@/domain/wording';
import { Row } from '@/shared/components/ui/Row';
import { useMoney } from '@/shared/hooks/useMoney';

export function DebtorRow({ debtor: { name, owed, gameCount, daysWaiting } }: { debtor: Debtor }) {
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Row
      testID="payer-row"
      tone="yellow"
      title={payerLabel(name)}
      details={[
        joinWithDots(pluralize(gameCount, 'game'), `${pluralize(daysWaiting, 'day')} since the oldest`),
      ]}
      figure={money(owed)}
      onPress={() => navigation.navigate('Payer', { payer: name })}
    />
  );
}
