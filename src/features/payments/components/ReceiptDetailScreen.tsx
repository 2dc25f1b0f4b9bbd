import { useState } from 'react';
import { byId } from '@/domain/changes/lists';
import { receiptRecordsOf } from '@/domain/receipts';
import { ADJUSTMENT_KINDS, type Payment } from '@/domain/records';
import { totalAmount } from '@/domain/sums';
import { ADJUSTMENT_NAMES, gameTitle, joinWithDots, METHOD_NAMES, pluralize } from '@/domain/wording';
import { List } from '@/shared/components/layout/List';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Total } from '@/shared/components/ui/Total';
import type { ScreenProps } from '@/shared/config/routes';
import { useLeaveWhenGone } from '@/shared/hooks/useLeaveWhenGone';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate, formatDay, formatTime } from '@/shared/utils/formatDate';
import { deleteReceipt } from '@/state/actions/payments';
import { useRecords } from '@/state/recordsStore';
import { receiptNoun } from '../utils/receiptNoun';
import { EditPaymentSheet } from './EditPaymentSheet';

export function ReceiptDetailScreen({ navigation, route }: ScreenProps<'ReceiptDetail'>) {
  const { batchId } = route.params;
  const money = useMoney();
  const records = useRecords();
  const [editing, setEditing] = useState<Payment>();
  const { payments, adjustments } = receiptRecordsOf(records, batchId);
  const [lead] = payments;
  useLeaveWhenGone(lead);
  if (!lead) return <GoneScreen what="payment" />;

  const header = (
    <>
      <Card>
        <Total name="Amount" cents={totalAmount(payments)} tone="green" />
        <Fact name="Date" value={formatDate(lead.paidOn)} />
        <Fact name="Note" value={lead.note} />
        {ADJUSTMENT_KINDS.map((kind) => {
          const cents = totalAmount(adjustments.filter((adjustment) => adjustment.kind === kind));
          return cents > 0 && <Fact key={kind} name={ADJUSTMENT_NAMES[kind]} value={money(cents)} />;
        })}
      </Card>
      <SectionHeading title={pluralize(payments.length, 'game')} note="Tap one to change its share" />
    </>
  );
  const footer = (
    <>
      <Button
        grow
        variant="destructive"
        label={`Delete ${receiptNoun(lead)}`}
        onPress={() => deleteReceipt(batchId)}
      />
      <Button
        grow
        variant="secondary"
        label="Edit"
        onPress={() => navigation.navigate('RecordPayment', { batchId })}
      />
    </>
  );

  function renderShare(share: Payment) {
    const game = byId(records.games, share.gameId);
    const startMs = Date.parse(game?.startAt ?? '');
    return (
      <Row
        testID="game-row"
        title={game ? gameTitle(game) : ''}
        details={[game && joinWithDots(formatDay(startMs), formatTime(startMs))]}
        figure={money(share.amount)}
        onPress={() => setEditing(share)}
      />
    );
  }

  return (
    <Screen
      title={METHOD_NAMES[lead.method]}
      subtitle={byId(records.games, lead.gameId)?.payer}
      footer={footer}
    >
      <List items={payments} keyOf={({ id }) => id} header={header} renderRow={renderShare} />
      {editing && <EditPaymentSheet payment={editing} onClosed={() => setEditing(undefined)} />}
    </Screen>
  );
}
