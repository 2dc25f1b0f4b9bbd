import { useState } from 'react';
import { totalAmount } from '@/domain/sums';
import { byId } from '@/domain/changes/lists';
import type { PaymentDetails } from '@/domain/changes/payments';
import { sharesOf } from '@/domain/receipts';
import type { Payment } from '@/domain/records';
import { pluralize, gameTitle, METHOD_NAMES } from '@/domain/wording';
import { useForm } from '@/shared/components/forms/useForm';
import { List } from '@/shared/components/layout/List';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate, formatDay } from '@/shared/utils/formatDate';
import { deleteReceipt, saveReceiptDetails } from '@/state/actions/payments';
import { useRecords } from '@/state/recordsStore';
import { detailsOf, detailsSchema, receiptNoun } from '../utils/paymentDraft';
import { DetailsFields } from './DetailsFields';
import { EditPaymentSheet } from './EditPaymentSheet';

function DetailsSheet({
  batchId,
  details,
  onClosed,
}: {
  batchId: string;
  details: PaymentDetails;
  onClosed: () => void;
}) {
  const sheet = useSheet(onClosed);
  const form = useForm(detailsOf(details), detailsSchema);

  function save() {
    const entered = form.validate();
    if (!entered) return;
    form.finish(() => saveReceiptDetails(batchId, entered));
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={`Edit ${receiptNoun(details)}`}
      icon="cash-outline"
      holdsDraft={form.changed}
      footer={<Button label="Save payment" onPress={save} />}
    >
      <DetailsFields form={form} />
    </Sheet>
  );
}

export function ReceiptDetailScreen({ navigation, route }: ScreenProps<'ReceiptDetail'>) {
  const { batchId } = route.params;
  const money = useMoney();
  const { games, payments } = useRecords();
  const [editing, setEditing] = useState<Payment | 'details'>();
  const shares = sharesOf(payments, batchId);
  const [lead] = shares;
  if (!lead) return <GoneScreen what="payment" />;

  const stopEditing = () => setEditing(undefined);
  const remove = () => {
    navigation.goBack();
    deleteReceipt(batchId);
  };
  const footer = (
    <>
      <Button grow kind="destructive" label={`Delete ${receiptNoun(lead)}`} onPress={remove} />
      <Button grow kind="quiet" label="Edit" onPress={() => setEditing('details')} />
    </>
  );

  return (
    <Screen title={METHOD_NAMES[lead.method]} subtitle={byId(games, lead.gameId)?.payer} footer={footer}>
      <List
        items={shares}
        keyOf={({ id }) => id}
        header={
          <>
            <Card>
              <Fact name="Amount" value={money(totalAmount(shares))} tone="green" />
              <Fact name="Date" value={formatDate(lead.paidOn)} />
              <Fact name="Note" value={lead.note} />
            </Card>
            <SectionHeading title={pluralize(shares.length, 'game')} note="Tap one to change its share" />
          </>
        }
        renderRow={(share) => {
          const game = byId(games, share.gameId);
          return (
            <Row
              testID="game-row"
              title={game ? gameTitle(game) : ''}
              details={[game && formatDay(new Date(game.startAt))]}
              figure={money(share.amount)}
              onPress={() => setEditing(share)}
            />
          );
        }}
      />
      {editing === 'details' && <DetailsSheet batchId={batchId} details={lead} onClosed={stopEditing} />}
      {typeof editing === 'object' && <EditPaymentSheet payment={editing} onClosed={stopEditing} />}
    </Screen>
  );
}
