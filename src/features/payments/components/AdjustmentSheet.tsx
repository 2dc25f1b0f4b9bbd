import { useState } from 'react';
import * as v from 'valibot';
import { balanceOf, type GameBalance } from '@/domain/balances';
import { kindsFor } from '@/domain/due';
import { lineInput, readOrNull } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import { ADJUSTMENT_KINDS, type Adjustment } from '@/domain/records';
import { ADJUSTMENT_NAMES, gameTitle } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { ChipField } from '@/shared/components/forms/ChipField';
import { TextField } from '@/shared/components/forms/TextField';
import { useForm } from '@/shared/components/forms/useForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { useMoney } from '@/shared/hooks/useMoney';
import { newId } from '@/shared/services/ids';
import { deleteEntry, saveEntry } from '@/state/actions/entries';
import { amountSchema } from '../utils/receiptDraft';
import { Remaining } from './Remaining';

const schema = v.object({ kind: v.picklist(ADJUSTMENT_KINDS), amount: amountSchema, note: lineInput });

function usualAmounts(kind: Adjustment['kind'], { game, balance }: GameBalance): [string, number][] {
  if (kind === 'write_off') return [['All that is unpaid', balance]];
  return kind === 'cancellation_fee'
    ? [
        ['Half', Math.round(game.fee / 2)],
        ['Full', game.fee],
      ]
    : [];
}

interface Props {
  gameBalance: GameBalance;
  /** The saved adjustment to edit. */
  adjustment?: Adjustment;
  onClosed: () => void;
}

export function AdjustmentSheet({ gameBalance, adjustment, onClosed }: Props) {
  const money = useMoney();
  const sheet = useSheet(onClosed);
  const { game, payments } = gameBalance;
  const kinds = kindsFor(game);
  const [saved] = useState<Adjustment>(
    () =>
      adjustment ?? { id: newId(), gameId: game.id, kind: kinds[0], amount: 0, note: '', paymentId: null },
  );
  const form = useForm({ kind: saved.kind, amount: amountDraft(saved.amount), note: saved.note }, schema);
  const { kind } = form.values;
  const amount = readOrNull(amountSchema, form.values.amount) ?? 0;
  const others = gameBalance.adjustments.filter(({ id }) => id !== saved.id);
  const after = balanceOf(game, payments, [...others, { ...saved, kind, amount }]);
  const usual = usualAmounts(kind, balanceOf(game, payments, others)).filter(([, cents]) => cents > 0);
  useEndsUndoOffer();

  function save() {
    const entered = form.validate();
    if (!entered) return;
    form.finish(() => saveEntry('adjustments', { ...saved, ...entered }));
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={adjustment ? 'Edit adjustment' : 'New adjustment'}
      subtitle={gameTitle(game)}
      icon="cash-outline"
      holdsDraft={form.changed}
      footer={
        <>
          <Remaining balance={after.balance} nothingDue={after.due === 0} />
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <ChipField
        label="Kind"
        options={[...new Set([...kinds, saved.kind])]}
        nameOf={(option) => ADJUSTMENT_NAMES[option]}
        {...form.field('kind')}
      />
      <TextField variant="number" label="Amount" {...form.textField('amount')} />
      {usual.length > 0 && (
        <ChipRow>
          {usual.map(([name, cents]) => (
            <Chip
              key={name}
              label={`${name}, ${money(cents)}`}
              chosen={cents === amount}
              onPress={() => form.update({ amount: amountDraft(cents) })}
            />
          ))}
        </ChipRow>
      )}
      <TextField variant="sentence" label="Note" {...form.textField('note')} />
      {saved.paymentId !== null && (
        <Notice message="This came with a payment, and changes or goes when that payment does." />
      )}
      {adjustment && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete adjustment"
          onPress={() => sheet.close(() => deleteEntry('adjustments', saved.id))}
        />
      )}
    </Sheet>
  );
}
