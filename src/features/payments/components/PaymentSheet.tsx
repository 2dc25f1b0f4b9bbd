import { useState, type ReactNode } from 'react';
import type { GameBalance } from '@/domain/balances';
import type { Payment } from '@/domain/records';
import { gameTitle } from '@/domain/wording';
import { useFreeLimitGate } from '@/features/subscription';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { TextField } from '@/shared/components/forms/TextField';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet, type SheetControl } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { useReceiptForm } from '../hooks/useReceiptForm';
import type { ReceiptDraft } from '../utils/receiptDraft';
import { correctionOfPayment, paymentForGame } from '../utils/receiptSources';
import { DetailsFields } from './DetailsFields';
import { Outcome } from './Outcome';

interface Props {
  gameBalance: GameBalance;
  /** The saved payment to edit. */
  payment?: Payment;
  completes?: boolean;
  /** The sheet closes for the Paywall, and its owner opens it again with the draft. */
  onPaywallDismissed?: (draft: ReceiptDraft) => void;
  resumed?: ReceiptDraft;
  onClosed: () => void;
  children?: (sheet: SheetControl) => ReactNode;
}

export function PaymentSheet(props: Props) {
  const { gameBalance, payment, completes = false, resumed, children } = props;
  const sheet = useSheet(props.onClosed);
  const gate = useFreeLimitGate();
  const [source] = useState(() =>
    payment ? correctionOfPayment(gameBalance, payment) : paymentForGame(gameBalance, completes),
  );
  const { form, plan, amountField, prepareSave } = useReceiptForm(source, resumed);
  useEndsUndoOffer();

  function save() {
    const change = prepareSave(sheet.close);
    if (change) gate(change, { sheet, onDismissed: () => props.onPaywallDismissed?.(form.values) });
  }

  return (
    <Sheet
      control={sheet}
      title={payment ? 'Edit payment' : completes ? 'Complete and get paid' : 'New payment'}
      subtitle={gameTitle(gameBalance.game)}
      icon="cash-outline"
      holdsDraft={form.changed || resumed !== undefined}
      footer={
        <>
          <Outcome form={form} plan={plan} />
          <Button label="Save payment" onPress={save} />
        </>
      }
    >
      <DetailsFields form={form} amount={<TextField variant="number" label="Amount" {...amountField} />} />
      {children?.(sheet)}
    </Sheet>
  );
}
