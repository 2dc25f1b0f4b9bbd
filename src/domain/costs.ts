import { sumOf } from './sums';
import { compareDates, monthNumberOfDate } from './calendar';
import { milesDriven, tripValue } from './mileage';
import type { Expense, Trip } from './records';
import { seasonHolds, type Season } from './season';

const newestInSeason = <Entry extends { date: string }>(entries: Entry[], season: Season) =>
  entries
    .filter(({ date }) => seasonHolds(season, monthNumberOfDate(date)))
    .reverse()
    .sort((a, b) => compareDates(b.date, a.date));

/** A trip or an expense belongs to the season of its own date. */
export function costsOf(allTrips: Trip[], allExpenses: Expense[], season: Season) {
  const trips = newestInSeason(allTrips, season);
  const expenses = newestInSeason(allExpenses, season);
  const mileageValue = sumOf(trips, tripValue);
  const spent = sumOf(expenses, ({ amount }) => amount);
  return { trips, expenses, miles: milesDriven(trips), mileageValue, spent, total: mileageValue + spent };
}
