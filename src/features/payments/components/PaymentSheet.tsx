import type { ReactNode } from 'react';
import { settle, type GameBalance } from '@/domain/balances';
import { totalAmount } from '@/domain/sums';
import { readOrNull } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import type { Payment } from '@/domain/records';
import { gameTitle } from '@/domain/wording';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { TextField } from '@/shared/components/forms/TextField';
import { useForm } from '@/shared/components/forms/useForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet, type SheetControl } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { savePayment } from '@/state/actions/payments';
import { amountSchema, detailsOf, paymentSchema } from '../utils/paymentDraft';
import { DetailsFields } from './DetailsFields';
import { Remaining } from './Remaining';

interface Props {
  title: string;
  gameBalance: GameBalance;
  /** What the sheet opens with: a saved payment or a new one. */
  payment: Payment;
  onSave?: (payment: Payment, sheet: SheetControl) => void;
  onClosed: () => void;
  children?: (sheet: SheetControl) => ReactNode;
}

function saveAndClose(payment: Payment, sheet: SheetControl) {
  savePayment(payment);
  sheet.close();
}

export function PaymentSheet({
  title,
  gameBalance,
  payment,
  onSave = saveAndClose,
  onClosed,
  children,
}: Props) {
  const sheet = useSheet(onClosed);
  useEndsUndoOffer();
  const form = useForm({ amount: amountDraft(payment.amount), ...detailsOf(payment) }, paymentSchema);
  const paidOtherwise = totalAmount(gameBalance.payments.filter(({ id }) => id !== payment.id));
  const typed = readOrNull(amountSchema, form.values.amount) ?? 0;

  function save() {
    const entered = form.validate();
    if (entered) form.finish(() => onSave({ ...payment, ...entered }, sheet));
  }

  const footer = (
    <>
      <Remaining {...settle(gameBalance.due, paidOtherwise + typed)} />
      <Button label="Save payment" onPress={save} />
    </>
  );

  return (
    <Sheet
      control={sheet}
      title={title}
      subtitle={gameTitle(gameBalance.game)}
      icon="cash-outline"
      footer={footer}
      holdsDraft={form.changed}
    >
      <DetailsFields
        form={form}
        amount={<TextField kind="number" label="Amount" {...form.textField('amount')} />}
      />
      {children?.(sheet)}
    </Sheet>
  );
}
