import { sumOf } from './sums';
import type { Trip } from './records';

type Distance = Pick<Trip, 'miles' | 'roundTrip'>;

const tenthsDriven = ({ miles, roundTrip }: Distance) => Math.round(miles * 10) * (roundTrip ? 2 : 1);

export const milesDriven = (trips: Distance[]) => sumOf(trips, tenthsDriven) / 10;

/** Whole tenths of a mile times whole tenths of a cent, so the one rounding (half up) is exact. */
export const tripValue = (trip: Distance & Pick<Trip, 'rateCents'>) =>
  Math.floor((tenthsDriven(trip) * Math.round(trip.rateCents * 10) + 50) / 100);
