import { dayOfMonthNumber } from './calendar';

/** Twelve months, known by the month number of the first. */
export type Season = number;

export const seasonOfMonth = (month: number, seasonStartMonth: number): Season =>
  month - ((month - (seasonStartMonth - 1)) % 12);

export const seasonHolds = (season: Season, month: number) => month >= season && month < season + 12;

export const seasonRange = (season: Season) => ({
  first: dayOfMonthNumber(season),
  last: dayOfMonthNumber(season + 12, 0),
});

export function seasonName(season: Season): string {
  const year = Math.floor(season / 12);
  return season % 12 === 0 ? String(year) : `${year}–${String(year + 1).slice(2)}`;
}
