import { useState } from 'react';
import { byId } from '@/domain/changes/lists';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { RateField } from '@/shared/components/forms/RateField';
import { TextField } from '@/shared/components/forms/TextField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useRateQuestion } from '@/shared/components/forms/useRateQuestion';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Fact } from '@/shared/components/ui/Fact';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { newId } from '@/shared/services/ids';
import { deleteEntry, saveEntry } from '@/state/actions/entries';
import { currentRecords, useSettings } from '@/state/recordsStore';
import { useTripForm } from '../hooks/useTripForm';
import { GameField } from './GameField';

export function TripEditorScreen({ route: { params } }: ScreenProps<'TripEditor'>) {
  const money = useMoney();
  const [saved] = useState(() => byId(currentRecords().mileage, params?.tripId));
  const { form, value, repeatsLastTrip, setByHand, setEnd, pickGame } = useTripForm(saved, params?.gameId);
  const leaveAfter = useFinishAndLeave(form);
  const { currency, mileageRateCents } = useSettings();
  const { checkRate, rateSheet } = useRateQuestion(saved?.rateCents ?? mileageRateCents);

  function save() {
    const entered = form.validate();
    if (!entered) return;
    const trip = { id: saved?.id ?? newId(), ...entered };
    checkRate({
      rateCents: trip.rateCents,
      currency,
      onAnswer: (rateCents) => leaveAfter(() => saveEntry('mileage', { ...trip, rateCents })),
    });
  }

  return (
    <FormScreen
      title={saved ? 'Edit trip' : 'New trip'}
      form={form}
      summary={<Fact name="Value" value={money(value)} tone="lime" />}
      onSave={save}
    >
      <Scroll>
        <GameField gameId={form.values.gameId} onPick={pickGame} />
        <TextField
          variant="number"
          label={form.values.roundTrip ? 'Miles (one way)' : 'Miles'}
          hint={repeatsLastTrip ? 'As on your last trip there.' : undefined}
          {...form.textField('miles')}
          onChange={setByHand('miles')}
        />
        <Checkbox label="Round trip" {...form.field('roundTrip')} onChange={setByHand('roundTrip')} />
        <FieldPair>
          <TextField label="Start" {...form.textField('from')} onChange={setByHand('from')} />
          <TextField label="End" {...form.textField('to')} onChange={setEnd} />
        </FieldPair>
        <DateTimeField mode="date" label="Date" {...form.field('date')} onChange={setByHand('date')} />
        <RateField label="Rate per mile" currency={currency} {...form.textField('rateCents')} />
        {saved && (
          <DeleteButton
            what="trip"
            consequence="Its value comes off the season’s total."
            onDelete={() => leaveAfter(() => deleteEntry('mileage', saved.id))}
          />
        )}
      </Scroll>
      {rateSheet}
    </FormScreen>
  );
}
