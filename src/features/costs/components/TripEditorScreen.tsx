import { useState } from 'react';
import * as v from 'valibot';
import { calendarDateOf } from '@/domain/calendar';
import { byId } from '@/domain/changes/lists';
import { dateInput, lineInput, milesInput, rateInput, readOrNull } from '@/domain/inputs';
import { tripValue } from '@/domain/mileage';
import { rateText } from '@/domain/numberText';
import type { Game, Trip } from '@/domain/records';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { DateTimeField } from '@/shared/components/forms/DateTimeField';
import { FieldPair } from '@/shared/components/forms/Field';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { TextField } from '@/shared/components/forms/TextField';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useForm } from '@/shared/components/forms/useForm';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Fact } from '@/shared/components/ui/Fact';
import { device } from '@/shared/config/device';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { newId } from '@/shared/services/ids';
import { deleteEntry, saveEntry } from '@/state/actions/entries';
import { currentRecords, useSettings } from '@/state/recordsStore';
import { GameField } from './GameField';

const schema = v.object({
  miles: milesInput(device.groupingMark),
  from: lineInput,
  to: lineInput,
  rateCents: rateInput,
  date: dateInput,
  roundTrip: v.boolean(),
  gameId: v.nullable(v.string()),
});

const draftOf = ({ miles, from, to, rateCents, date, roundTrip, gameId }: Trip) => ({
  miles: String(miles),
  from,
  to,
  rateCents: rateText(rateCents),
  date,
  roundTrip,
  gameId,
});

const newDraft = (game: Game | undefined, rateCents: number) => ({
  miles: '',
  from: '',
  to: game?.location ?? '',
  rateCents: rateText(rateCents),
  date: calendarDateOf(game ? new Date(game.startAt) : new Date()),
  roundTrip: false,
  gameId: game?.id ?? null,
});

export function TripEditorScreen({ route: { params } }: ScreenProps<'TripEditor'>) {
  const money = useMoney();
  const { mileageRateCents } = useSettings();
  const [saved] = useState(() => byId(currentRecords().mileage, params?.tripId));
  const [game] = useState(() => byId(currentRecords().games, params?.gameId));
  const form = useForm(saved ? draftOf(saved) : newDraft(game, mileageRateCents), schema);
  const { roundTrip } = form.values;
  const miles = readOrNull(schema.entries.miles, form.values.miles) ?? 0;
  const rateCents = readOrNull(rateInput, form.values.rateCents) ?? 0;
  const leaveAfter = useFinishAndLeave(form);

  function save() {
    const entered = form.validate();
    if (entered) leaveAfter(() => saveEntry('mileage', { id: saved?.id ?? newId(), ...entered }));
  }

  return (
    <FormScreen
      title={saved ? 'Edit trip' : 'New trip'}
      form={form}
      summary={<Fact name="Value" value={money(tripValue({ miles, roundTrip, rateCents }))} tone="lime" />}
      onSave={save}
    >
      <Scroll>
        <TextField
          kind="number"
          label={roundTrip ? 'Miles (one way)' : 'Miles'}
          {...form.textField('miles')}
        />
        <Checkbox label="Round trip" {...form.field('roundTrip')} />
        <FieldPair>
          <TextField label="Start" {...form.textField('from')} />
          <TextField label="End" {...form.textField('to')} />
        </FieldPair>
        <FieldPair>
          <DateTimeField mode="date" label="Date" {...form.field('date')} />
          <TextField kind="number" label="Rate per mile" {...form.textField('rateCents')} />
        </FieldPair>
        <GameField {...form.field('gameId')} />
        {saved && (
          <DeleteButton
            what="trip"
            consequence="Its value comes off the season’s total."
            onDelete={() => leaveAfter(() => deleteEntry('mileage', saved.id))}
          />
        )}
      </Scroll>
    </FormScreen>
  );
}
