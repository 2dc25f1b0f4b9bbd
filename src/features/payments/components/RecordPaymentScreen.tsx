import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { gamesOfPayers, payerLabel } from '@/domain/payers';
import { totalAmount } from '@/domain/sums';
import { nameKey, pluralize } from '@/domain/wording';
import { useFreeLimitGate } from '@/features/subscription';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Notice } from '@/shared/components/feedback/Notice';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { TextField } from '@/shared/components/forms/TextField';
import { List } from '@/shared/components/layout/List';
import { GoneScreen } from '@/shared/components/layout/Screen';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { Routes, ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';
import { currentBalances } from '@/state/balances';
import { useReceiptForm } from '../hooks/useReceiptForm';
import type { ReceiptSource } from '../utils/receiptDraft';
import { receiptNoun } from '../utils/receiptNoun';
import type { ReceiptPlan } from '../utils/receiptPlan';
import { correctionOfReceipt, receiptForGames } from '../utils/receiptSources';
import { DetailsFields } from './DetailsFields';
import { Outcome } from './Outcome';
import { ShareRow } from './ShareRow';

function sourceFor({ payer = '', gameIds, batchId }: Routes['RecordPayment'] = {}) {
  if (batchId !== undefined) return correctionOfReceipt(batchId);
  if (gameIds === undefined) return receiptForGames(gamesOfPayers(currentBalances(), [payer]), false);
  const chosen = new Set(gameIds.split(','));
  return receiptForGames(
    currentBalances().filter(({ game }) => chosen.has(game.id)),
    true,
  );
}

function payersOf({ offers }: ReceiptSource) {
  const [first, ...others] = uniqBy(
    offers.map(({ gameBalance }) => gameBalance.game.payer).reverse(),
    (name) => nameKey(name),
  );
  return others.length > 0
    ? pluralize(others.length + 1, 'payer')
    : first === undefined
      ? undefined
      : payerLabel(first);
}

function problemWith({ amount, receipt, ticked, lines }: ReceiptPlan, money: MoneyFormat) {
  if (ticked.length === 0) return 'Tick at least one game.';
  if (lines.some(({ error }) => error)) return 'One of the shares is not an amount.';
  const shared = totalAmount(receipt.payments);
  if (amount === 0 || shared === amount) return undefined;
  return `The shares add up to ${money(shared)}, not ${money(amount)}. Change a share or the amount.`;
}

function ReceiptEditor({ source, onSaved }: { source: ReceiptSource; onSaved: () => void }) {
  const money = useMoney();
  const gate = useFreeLimitGate();
  const { form, plan, amountField, toggle, typeShare, prepareSave } = useReceiptForm(source);
  const problem = problemWith(plan, money);
  const corrects = source.before.payments.length > 0;
  const completed = plan.lines.filter(({ completes }) => completes).length;

  function save() {
    const change = prepareSave(onSaved);
    if (change && !problem) gate(change);
  }

  return (
    <FormScreen
      title={corrects ? `Edit ${receiptNoun(source.opening)}` : 'One payment, many games'}
      subtitle={payersOf(source)}
      form={form}
      saveLabel="Save payment"
      summary={problem ? <Notice variant="error" message={problem} /> : <Outcome form={form} plan={plan} />}
      onSave={save}
    >
      <List
        items={plan.lines}
        keyOf={({ gameBalance }) => gameBalance.game.id}
        header={
          <>
            <DetailsFields
              form={form}
              amount={<TextField variant="number" label="Amount" {...amountField} />}
            />
            {completed > 0 && (
              <Notice
                message={`Saving also completes ${pluralize(completed, 'game')} that ${completed === 1 ? 'is' : 'are'} still scheduled.`}
              />
            )}
            <SectionHeading
              title="What each game gets"
              note={corrects ? 'Its own games first' : 'Oldest first'}
            />
          </>
        }
        empty={
          <EmptyLine text="Nothing is due for these games. A game needs a fee before it can be paid here." />
        }
        renderRow={(line) => {
          const { id } = line.gameBalance.game;
          return (
            <ShareRow line={line} onToggle={() => toggle(id)} onTypeShare={(text) => typeShare(id, text)} />
          );
        }}
      />
    </FormScreen>
  );
}

export function RecordPaymentScreen({ navigation, route }: ScreenProps<'RecordPayment'>) {
  const [source] = useState(() => sourceFor(route.params));
  return source ? (
    <ReceiptEditor source={source} onSaved={navigation.goBack} />
  ) : (
    <GoneScreen what="payment" />
  );
}
