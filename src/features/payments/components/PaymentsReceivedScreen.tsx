import { useState } from 'react';
import { totalAmount } from '@/domain/sums';
import { paidByMethod, receiptsFor, type Receipt } from '@/domain/receipts';
import type { Payment } from '@/domain/records';
import { inSeason } from '@/domain/totals';
import { pluralize, joinWithDots, gameTitle, METHOD_NAMES } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate, formatSeasonRange } from '@/shared/utils/formatDate';
import { useBalances } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';
import { receiptNoun } from '../utils/paymentDraft';
import { EditPaymentSheet } from './EditPaymentSheet';

const GAMES_NAMED = 3;

function ReceiptRow({ receipt, onPress }: { receipt: Receipt; onPress: () => void }) {
  const money = useMoney();
  const { lead, games, amount, wholeAmount } = receipt;
  const named = games.slice(0, GAMES_NAMED).map(gameTitle).join(', ');
  const more = games.length > GAMES_NAMED ? ` and ${games.length - GAMES_NAMED} more` : '';
  return (
    <Row
      tone="green"
      title={joinWithDots(METHOD_NAMES[lead.method], games[0]?.payer)}
      figure={money(amount)}
      details={[
        joinWithDots(formatDate(lead.paidOn), games.length > 1 && pluralize(games.length, 'game'), lead.note),
        amount < wholeAmount && `${money(amount)} of a ${money(wholeAmount)} ${receiptNoun(lead)}`,
        named + more,
      ]}
      onPress={onPress}
    />
  );
}

export function PaymentsReceivedScreen({ navigation, route }: ScreenProps<'PaymentsReceived'>) {
  const season = Number(route.params.season);
  const money = useMoney();
  const balances = inSeason(useBalances(), season);
  const payments = useRecords((records) => records.payments);
  const [editing, setEditing] = useState<Payment>();
  const methods = paidByMethod(balances);

  const open = (lead: Payment) =>
    lead.batchId === null
      ? setEditing(lead)
      : navigation.navigate('ReceiptDetail', { batchId: lead.batchId });

  return (
    <Screen title="Payments received" subtitle={`For games of ${formatSeasonRange(season)}`}>
      <List
        items={receiptsFor(balances, payments)}
        keyOf={({ lead }) => lead.id}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} onPress={() => open(receipt.lead)} />}
        header={
          <Card>
            {methods.map(({ method, amount }) => (
              <Fact key={method} name={METHOD_NAMES[method]} value={money(amount)} />
            ))}
            <Fact name="Paid in all" value={money(totalAmount(methods))} tone="green" />
          </Card>
        }
        empty={
          <EmptyState
            icon="cash-outline"
            title="No payments this season"
            advice="Add one from a game, or from a payer in Money."
          />
        }
      />
      {editing && <EditPaymentSheet payment={editing} onClosed={() => setEditing(undefined)} />}
    </Screen>
  );
}
