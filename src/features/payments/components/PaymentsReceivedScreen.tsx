import { useState } from 'react';
import { payerLabel } from '@/domain/payers';
import { paymentsOfYear, receiptsIn, totalsByMethod, totalsByPayer } from '@/domain/receipts';
import { totalAmount } from '@/domain/sums';
import { METHOD_NAMES } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { Total } from '@/shared/components/ui/Total';
import { useMoney } from '@/shared/hooks/useMoney';
import { useBalances } from '@/state/balances';
import { useToday } from '@/state/today';
import { useReceiptOpener } from '../hooks/useReceiptOpener';
import { ReceiptRow } from './ReceiptRow';

function Breakdown({ title, totals }: { title: string; totals: { name: string; amount: number }[] }) {
  const money = useMoney();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="capitals" tone="muted">
        {title}
      </Text>
      {totals.map(({ name, amount }) => (
        <Fact key={name} name={name} value={money(amount)} />
      ))}
    </Card>
  );
}

export function PaymentsReceivedScreen() {
  const [year, setYear] = useState(parseInt(useToday(), 10));
  const payments = paymentsOfYear(useBalances(), year);
  const methods = totalsByMethod(payments).map(({ method, amount }) => ({
    name: METHOD_NAMES[method],
    amount,
  }));
  const payers = totalsByPayer(payments).map(({ name, amount }) => ({ name: payerLabel(name), amount }));
  const { open, sheet } = useReceiptOpener();

  const header = (
    <>
      <PeriodStepper
        period="year"
        title={String(year)}
        caption="By the date paid"
        onStep={(by) => setYear(year + by)}
      />
      <Card>
        <Total name="Received" cents={totalAmount(methods)} tone="green" testID="received-total" />
      </Card>
      {payments.length > 0 && (
        <>
          <Breakdown title="By payer" totals={payers} />
          <Breakdown title="By method" totals={methods} />
          <SectionHeading title="Payments" note="Newest first" />
        </>
      )}
    </>
  );

  return (
    <Screen title="Payments received">
      <List
        items={receiptsIn(payments)}
        keyOf={({ lead }) => lead.id}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} onOpen={open} />}
        header={header}
        empty={
          <EmptyState
            icon="cash-outline"
            title={`No payments in ${year}`}
            advice="Step to another year, or add one from a game or from a payer in Money."
          />
        }
      />
      {sheet}
    </Screen>
  );
}
