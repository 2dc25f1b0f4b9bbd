import { sumOf } from './sums';
import type { Trip } from './records';
import { nameKey } from './wording';

type Distance = Pick<Trip, 'miles' | 'roundTrip'>;

const tenthsDriven = ({ miles, roundTrip }: Distance) => Math.round(miles * 10) * (roundTrip ? 2 : 1);

export const milesDriven = (trips: Distance[]) => sumOf(trips, tenthsDriven) / 10;

// Kept for as long as its list, since a place is looked up at each keystroke.
const lastTrips = new WeakMap<Trip[], Map<string, Trip>>();

function lastTripsByPlace(trips: Trip[]) {
  const byPlace = new Map<string, Trip>();
  for (const trip of trips) {
    const place = nameKey(trip.to);
    if (trip.date >= (byPlace.get(place)?.date ?? '')) byPlace.set(place, trip);
  }
  lastTrips.set(trips, byPlace);
  return byPlace;
}

export function lastTripTo(trips: Trip[], place: string): Trip | undefined {
  const key = nameKey(place);
  return key === '' ? undefined : (lastTrips.get(trips) ?? lastTripsByPlace(trips)).get(key);
}

/** Whole tenths of a mile times whole tenths of a cent, so the one rounding (half up) is exact. */
export const tripValue = (trip: Distance & Pick<Trip, 'rateCents'>) =>
  Math.floor((tenthsDriven(trip) * Math.round(trip.rateCents * 10) + 50) / 100);
