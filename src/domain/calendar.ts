// A calendar date is the text YYYY-MM-DD and a clock time HH:mm, both on the device's own clock.
import { DAY_MS, followDeviceZone, HOUR_MS, instantOf, wallTimeOf } from './wallTime';

export { DAY_MS, HOUR_MS, MINUTE_MS } from './wallTime';

// Patterns alone, since every loaded date is checked. Date.parse is slower, and takes 31 February.
const MONTH_AND_DAY =
  '(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)';
const LEAP_YEAR = '(?:[1-9]\\d(?:0[48]|[2468][048]|[13579][26])|(?:[2468][048]|[13579][26])00)';
const DAY = `(?:[1-9]\\d{3}-${MONTH_AND_DAY}|${LEAP_YEAR}-02-29)`;
const CLOCK = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const DATE = new RegExp(`^${DAY}$`);
const INSTANT = new RegExp(`^${DAY}T${CLOCK}(?::[0-5]\\d(?:\\.\\d+)?)?(?:Z|[+-]${CLOCK})$`);
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** What can be entered. A date that an earlier version stored outside these still opens. */
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2199-12-31';

export const isCalendarDate = (value: unknown) => typeof value === 'string' && DATE.test(value);

export const isInstant = (value: unknown) => typeof value === 'string' && INSTANT.test(value);

/** Its UTC fields are what the device's clock showed at that moment. */
const onTheClock = (moment: Date | number) => new Date(wallTimeOf(moment));

export const dayOfMonthOf = (moment: Date | number) => onTheClock(moment).getUTCDate();

export function calendarDateOf(moment: Date | number) {
  const wall = onTheClock(moment);
  return `${wall.getUTCFullYear()}-${twoDigits(wall.getUTCMonth() + 1)}-${twoDigits(wall.getUTCDate())}`;
}

export function clockTimeOf(moment: Date | number) {
  const wall = onTheClock(moment);
  return `${twoDigits(wall.getUTCHours())}:${twoDigits(wall.getUTCMinutes())}`;
}

/** Noon by default, which no daylight-saving change moves to another day. */
export function wallTimeAt(date: string, time = '12:00'): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** For what the user enters. It looks up the device's zone afresh, which is too slow to do for every row. */
export function localMoment(date: string, time?: string): Date {
  followDeviceZone();
  return new Date(instantOf(wallTimeAt(date, time)));
}

export const startOfDayMs = (date: string) => instantOf(wallTimeAt(date, '00:00'));

export const daysBetween = (earlier: string, later: string) =>
  Math.round((Date.parse(later) - Date.parse(earlier)) / DAY_MS);

const utcMonthOf = (moment: Date) => moment.getUTCFullYear() * 12 + moment.getUTCMonth();

// No zone is further than this from UTC.
const FURTHEST_HOURS = 14;

function isNearMonthEnd(moment: Date) {
  const day = moment.getUTCDate();
  if (day === 1) return moment.getUTCHours() < FURTHEST_HOURS;
  return day >= 28 && new Date(moment.getTime() + FURTHEST_HOURS * HOUR_MS).getUTCDate() === 1;
}

/**
 * Months counted from year 0, so that they compare and add as plain numbers. The zone is slow to consult,
 * so that is done only where it can matter.
 */
export const monthNumberOf = (moment: Date) =>
  utcMonthOf(isNearMonthEnd(moment) ? onTheClock(moment) : moment);

export function yearOf(moment: Date | number) {
  const utc = new Date(moment);
  const isNearNewYear = utc.getUTCMonth() % 11 === 0;
  return isNearNewYear ? Math.floor(monthNumberOf(utc) / 12) : utc.getUTCFullYear();
}

export const monthNumberOfDate = (date: string) =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

const midnightIn = (month: number, day = 1) => Date.UTC(Math.floor(month / 12), month % 12, day);

export const dayOfMonthNumber = (month: number, day?: number) =>
  new Date(instantOf(midnightIn(month, day) + 12 * HOUR_MS));

export const startOfMonthMs = (month: number) => instantOf(midnightIn(month));

/** Before this moment the month has not begun in any zone. */
export const earliestStartMs = (month: number) => midnightIn(month) - FURTHEST_HOURS * HOUR_MS;

export const compareDates = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
