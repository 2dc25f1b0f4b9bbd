import { useState } from 'react';
import * as v from 'valibot';
import { byId } from '@/domain/changes/lists';
import { dateInput, lineInput, milesInput, rateInput, readOrNull } from '@/domain/inputs';
import { tripValue } from '@/domain/mileage';
import type { Game, Trip } from '@/domain/records';
import { useForm } from '@/shared/components/forms/useForm';
import { device } from '@/shared/config/device';
import { currentRecords, useSettings } from '@/state/recordsStore';
import { useToday } from '@/state/today';
import { dateFor, hasOwnDate, lastWayTo, newTripDraft, tripDraft, type TripDraft } from '../utils/costDrafts';
import { useSuggestions } from './useSuggestions';

const schema = v.object({
  miles: milesInput(device.groupingMark),
  from: lineInput,
  to: lineInput,
  rateCents: rateInput,
  date: dateInput,
  roundTrip: v.boolean(),
  gameId: v.nullable(v.string()),
});

function keptFields(saved: Trip | undefined): (keyof TripDraft)[] {
  if (!saved) return [];
  return hasOwnDate(saved) ? ['miles', 'to', 'date'] : ['miles', 'to'];
}

/** Until the user sets them, the date and end follow the game, and the way follows the end. */
export function useTripForm(saved: Trip | undefined, gameId: string | undefined) {
  const today = useToday();
  const { mileageRateCents } = useSettings();
  const [initial] = useState(() =>
    saved ? tripDraft(saved) : newTripDraft(byId(currentRecords().games, gameId), mileageRateCents, today),
  );
  const form = useForm(initial, schema);
  const { isOpen, suggest, setByHand } = useSuggestions(form, keptFields(saved));

  // All or nothing: a suggested round trip would double miles that were typed.
  function suggestWayTo(place: string) {
    if (isOpen('miles')) suggest(lastWayTo(place));
  }

  return {
    form,
    setByHand,
    repeatsLastTrip: isOpen('miles') && form.values.miles !== '',
    value: tripValue({
      miles: readOrNull(schema.entries.miles, form.values.miles) ?? 0,
      roundTrip: form.values.roundTrip,
      rateCents: readOrNull(rateInput, form.values.rateCents) ?? 0,
    }),
    setEnd(place: string) {
      setByHand('to')(place);
      suggestWayTo(place);
    },
    pickGame(game: Game | undefined) {
      const to = game?.location ?? '';
      suggest({ gameId: game?.id ?? null, date: dateFor(game, saved?.date ?? today), to });
      if (isOpen('to')) suggestWayTo(to);
    },
  };
}
