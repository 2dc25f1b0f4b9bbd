import { useState } from 'react';
import * as v from 'valibot';
import { byId } from '@/domain/changes/lists';
import { amountInput, dateInput, lineInput } from '@/domain/inputs';
import { amountDraft } from '@/domain/numberText';
import { EXPENSE_KINDS } from '@/domain/records';
import { EXPENSE_NAMES } from '@/domain/wording';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { ChipField } from '@/shared/components/forms/ChipField';
import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { TextField } from '@/shared/components/forms/TextField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useForm } from '@/shared/components/forms/useForm';
import { Scroll } from '@/shared/components/layout/Scroll';
import { device } from '@/shared/config/device';
import type { ScreenProps } from '@/shared/config/routes';
import { newId } from '@/shared/services/ids';
import { deleteEntry, saveEntry } from '@/state/actions/entries';
import { currentRecords } from '@/state/recordsStore';
import { useToday } from '@/state/today';
import { useSuggestions } from '../hooks/useSuggestions';
import { dateFor, hasOwnDate } from '../utils/costDrafts';
import { GameField } from './GameField';

const schema = v.object({
  amount: amountInput(device.groupingMark),
  date: dateInput,
  category: v.picklist(EXPENSE_KINDS),
  note: lineInput,
  gameId: v.nullable(v.string()),
});

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const today = useToday();
  const [saved] = useState(() => byId(currentRecords().expenses, route.params?.expenseId));
  const { amount = 0, date = today, category = 'other', note = '', gameId = null } = saved ?? {};
  const form = useForm({ amount: amountDraft(amount), date, category, note, gameId }, schema);
  const { suggest, setByHand } = useSuggestions(form, hasOwnDate(saved) ? ['date'] : []);
  const leaveAfter = useFinishAndLeave(form);

  function save() {
    const entered = form.validate();
    if (entered) leaveAfter(() => saveEntry('expenses', { id: saved?.id ?? newId(), ...entered }));
  }

  return (
    <FormScreen title={saved ? 'Edit expense' : 'New expense'} form={form} onSave={save}>
      <Scroll>
        <FieldPair>
          <TextField variant="number" label="Amount" placeholder="0.00" {...form.textField('amount')} />
          <DateTimeField mode="date" label="Date" {...form.field('date')} onChange={setByHand('date')} />
        </FieldPair>
        <ChipField
          label="Category"
          options={EXPENSE_KINDS}
          nameOf={(kind) => EXPENSE_NAMES[kind]}
          {...form.field('category')}
        />
        <TextField variant="sentence" label="Note" {...form.textField('note')} />
        <GameField
          gameId={form.values.gameId}
          onPick={(game) => suggest({ gameId: game?.id ?? null, date: dateFor(game, date) })}
        />
        {saved && (
          <DeleteButton
            what="expense"
            consequence="It comes off the season’s total."
            onDelete={() => leaveAfter(() => deleteEntry('expenses', saved.id))}
          />
        )}
      </Scroll>
    </FormScreen>
  );
}
