import { useState } from 'react';
import { payerLabel, unpaidGamesOf } from '@/domain/payers';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Notice } from '@/shared/components/feedback/Notice';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { TextField } from '@/shared/components/forms/TextField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useForm } from '@/shared/components/forms/useForm';
import { List } from '@/shared/components/layout/List';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { newId } from '@/shared/services/ids';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';
import { toggled } from '@/shared/utils/toggled';
import { useBalances } from '@/state/balances';
import { saveReceipt } from '@/state/actions/payments';
import {
  receiptSchema,
  coveringAmount,
  planReceipt,
  type ReceiptPlan,
  type Choices,
} from '../utils/receiptDraft';
import { usualDetails } from '../utils/paymentDraft';
import { DetailsFields } from './DetailsFields';
import { Remaining } from './Remaining';
import { ShareRow } from './ShareRow';

const ALL_TICKED: Choices = { unticked: [], typedShares: {} };

function problemWith({ amount, shares, unplaced, lines }: ReceiptPlan, money: MoneyFormat) {
  if (shares.length === 0) return 'Tick at least one game.';
  if (lines.some(({ error }) => error)) return 'One of the shares is not an amount.';
  if (amount === 0 || unplaced === 0) return undefined;
  return `The shares add up to ${money(amount - unplaced)}, not ${money(amount)}. Change a share or the amount.`;
}

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const { payer = '' } = route.params;
  const money = useMoney();
  const unpaid = unpaidGamesOf(useBalances(), payer);
  const [opening] = useState(() => ({
    amount: coveringAmount(unpaid, ALL_TICKED),
    ...usualDetails(),
    amountTyped: false,
    ...ALL_TICKED,
  }));
  const form = useForm(opening, receiptSchema);
  const leaveAfter = useFinishAndLeave(form);
  const { amount, amountTyped, unticked, typedShares } = form.values;
  const plan = planReceipt(unpaid, amount, { unticked, typedShares });
  const problem = problemWith(plan, money);

  function choose(gameId: string, typed: string | undefined, nowUnticked = unticked) {
    const choices = { unticked: nowUnticked, typedShares: { ...typedShares, [gameId]: typed } };
    form.update({ ...choices, amount: amountTyped ? amount : coveringAmount(unpaid, choices) });
  }

  function save() {
    const details = form.validate();
    if (details && !problem) leaveAfter(() => saveReceipt(newId(), plan.shares, details));
  }

  const amountField = (
    <TextField
      kind="number"
      label="Amount"
      {...form.textField('amount')}
      error={plan.amountError ?? form.errorAt('amount')}
      onChange={(text) => form.update({ amount: text, amountTyped: true })}
    />
  );

  return (
    <FormScreen
      title="One payment, many games"
      subtitle={payerLabel(payer)}
      form={form}
      saveLabel="Save payment"
      summary={
        problem ? (
          <Notice kind="error" message={problem} />
        ) : (
          <Remaining balance={plan.balance} over={plan.over} />
        )
      }
      onSave={save}
    >
      <List
        items={plan.lines}
        keyOf={({ gameBalance }) => gameBalance.game.id}
        header={
          <>
            <DetailsFields form={form} amount={amountField} />
            <SectionHeading title="What each game gets" note="Oldest first" />
          </>
        }
        empty={<EmptyLine text="This payer owes nothing." />}
        renderRow={(line) => {
          const { id } = line.gameBalance.game;
          return (
            <ShareRow
              line={line}
              onToggle={() => choose(id, undefined, toggled(unticked, id))}
              onTypeShare={(text) => choose(id, text)}
            />
          );
        }}
      />
    </FormScreen>
  );
}
