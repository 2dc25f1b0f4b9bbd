import { calendarDateOf } from '@/domain/calendar';
import { byId } from '@/domain/changes/lists';
import { lastTripTo } from '@/domain/mileage';
import { rateText } from '@/domain/numberText';
import type { Expense, Game, Trip } from '@/domain/records';
import { device } from '@/shared/config/device';
import { currentRecords } from '@/state/recordsStore';

const dayOf = (game: Game) => calendarDateOf(Date.parse(game.startAt));

export const dateFor = (game: Game | undefined, otherwise: string) => (game ? dayOf(game) : otherwise);

/** A saved date was chosen, unless it is just its game's day. */
export function hasOwnDate(saved: Trip | Expense | undefined): boolean {
  if (!saved) return false;
  const game = byId(currentRecords().games, saved.gameId);
  return !game || dayOf(game) !== saved.date;
}

const wayOf = ({ miles, roundTrip, from }: Trip) => ({
  miles: device.decimalMark === ',' ? String(miles).replace('.', ',') : String(miles),
  roundTrip,
  from,
});

/** The way to a place as it was last driven. */
export function lastWayTo(place: string) {
  const last = lastTripTo(currentRecords().mileage, place);
  return last ? wayOf(last) : { miles: '', roundTrip: false, from: '' };
}

export const tripDraft = (trip: Trip) => ({
  ...wayOf(trip),
  to: trip.to,
  rateCents: rateText(trip.rateCents),
  date: trip.date,
  gameId: trip.gameId,
});

export type TripDraft = ReturnType<typeof tripDraft>;

export const newTripDraft = (game: Game | undefined, rateCents: number, today: string): TripDraft => ({
  ...lastWayTo(game?.location ?? ''),
  to: game?.location ?? '',
  rateCents: rateText(rateCents),
  date: dateFor(game, today),
  gameId: game?.id ?? null,
});
